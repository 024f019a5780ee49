/** @import { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs' */
/** @import { ScreenProps } from '../shared/types.js' */
import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BackButton } from '../components/BackButton.js';
import { Tabs } from '../components/Tabs.js';
import { Title } from '../components/Title.js';
import { PassengerChoice } from '../screens/reservations/PassengerChoice.js';
import { PastRides } from '../screens/reservations/PastRides.js';
import { UpcomingRides } from '../screens/reservations/UpcomingRides.js';
import { layout } from '../shared/theme.js';

const Tab = createMaterialTopTabNavigator();

/** @param {MaterialTopTabBarProps} props */
const renderTabs = ({ state, descriptors, navigation }) => (
  <Tabs
    titles={state.routes.map(({ key, name }) => descriptors[key].options.title ?? name)}
    selected={state.index}
    onSelect={(index) => navigation.navigate(state.routes[index].name)}
  />
);

/** @param {ScreenProps<'Reservations'>} props */
export function ReservationsTabs({ navigation }) {
  const { t } = useTranslation();
  return (
    <View style={layout.screen}>
      <BackButton onPress={navigation.goBack} />
      <View style={layout.gutters}>
        <Title>{t('reservations.title')}</Title>
      </View>
      <PassengerChoice>
        <Tab.Navigator tabBar={renderTabs} backBehavior="none" screenOptions={{ lazy: true }}>
          <Tab.Screen
            name="Upcoming"
            component={UpcomingRides}
            options={{ title: t('reservations.upcoming') }}
          />
          <Tab.Screen name="Past" component={PastRides} options={{ title: t('reservations.past') }} />
        </Tab.Navigator>
      </PassengerChoice>
    </View>
  );
}
