/** @import { ReactNode } from 'react' */
/** @import { State } from '../redux/store.js' */
/** @import { Routes } from '../shared/types.js' */
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import { AppFrame } from '../components/AppFrame.js';
import { useConnectionWatch } from '../redux/hooks/useConnectionWatch.js';
import { useAppSelector } from '../redux/hooks/useStore.js';
import { selectOnline } from '../redux/selectors.js';
import { AddCardScreen } from '../screens/AddCardScreen.js';
import { AddressSearchScreen } from '../screens/addressSearch/AddressSearchScreen.js';
import { ConfirmScreen } from '../screens/ConfirmScreen.js';
import { DataDeletionScreen } from '../screens/DataDeletionScreen.js';
import { EditRideScreen } from '../screens/editRide/EditRideScreen.js';
import { HomeScreen } from '../screens/home/HomeScreen.js';
import { PaymentMethodsScreen } from '../screens/paymentMethods/PaymentMethodsScreen.js';
import { ProfileScreen } from '../screens/ProfileScreen.js';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen.js';
import { ReceiptScreen } from '../screens/ReceiptScreen.js';
import { RideStatusScreen } from '../screens/rideStatus/RideStatusScreen.js';
import { SavedPlacesScreen } from '../screens/SavedPlacesScreen.js';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen.js';
import { SignInScreen } from '../screens/signIn/SignInScreen.js';
import { colors, layout } from '../shared/theme.js';
import { ReservationsTabs } from './ReservationsTabs.js';
import { SessionTasks } from './SessionTasks.js';

const Stack = /** @type {ReturnType<typeof createStackNavigator<Routes>>} */ (createStackNavigator());

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.ground, card: colors.ground, primary: colors.accent },
};

// In a browser a card that is not told to fill its parent grows with its content and never scrolls.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: layout.screen };

/** @param {State} state */
function selectStage({ session, saved: { owner } }) {
  if (!session.restored) return 'starting';
  if (!session.token) return 'signedOut';
  return owner?.firstName && owner.lastName && owner.phoneE164 ? 'ready' : 'setup';
}

/** @param {{ children: ReactNode }} props */
function ConnectedFrame({ children }) {
  useConnectionWatch();
  const online = useAppSelector(selectOnline);
  const sandbox = useAppSelector((state) => state.connection.sandbox);
  return (
    <AppFrame offline={!online} sandbox={sandbox}>
      {children}
    </AppFrame>
  );
}

export function RootNavigator() {
  const { t } = useTranslation();
  const stage = useAppSelector(selectStage);
  if (stage === 'starting') return null;
  // `getComponent` leaves a screen's code unrun until it is first opened.
  return (
    <ConnectedFrame>
      <NavigationContainer theme={THEME} documentTitle={{ formatter: () => t('app.name') }}>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {stage === 'signedOut' && <Stack.Screen name="SignIn" component={SignInScreen} />}
          {stage === 'setup' && <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />}
          {stage === 'ready' && (
            <>
              <Stack.Screen name="Home" component={HomeScreen} />
              <Stack.Screen name="AddressSearch" getComponent={() => AddressSearchScreen} />
              <Stack.Screen name="Schedule" getComponent={() => ScheduleScreen} />
              <Stack.Screen name="Confirm" getComponent={() => ConfirmScreen} />
              <Stack.Screen name="RideStatus" getComponent={() => RideStatusScreen} />
              <Stack.Screen name="EditRide" getComponent={() => EditRideScreen} />
              <Stack.Screen name="Reservations" getComponent={() => ReservationsTabs} />
              <Stack.Screen name="Receipt" getComponent={() => ReceiptScreen} />
              <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
              <Stack.Screen name="PaymentMethods" getComponent={() => PaymentMethodsScreen} />
              <Stack.Screen name="AddCard" getComponent={() => AddCardScreen} />
              <Stack.Screen name="SavedPlaces" getComponent={() => SavedPlacesScreen} />
              <Stack.Screen name="DataDeletion" getComponent={() => DataDeletionScreen} />
            </>
          )}
        </Stack.Navigator>
        {stage === 'ready' && <SessionTasks />}
      </NavigationContainer>
    </ConnectedFrame>
  );
}
