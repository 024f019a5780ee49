/** @import { ScreenProps } from '../../shared/types.js' */
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { OperatorLinks } from './OperatorLinks.js';
import { RecentRides } from './RecentRides.js';
import { RideHelp } from './RideHelp.js';

/** @param {ScreenProps<'Help'> | ScreenProps<'SignInHelp'>} props */
export function HelpScreen({ navigation, route }) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const ride = useAppSelector(({ saved }) => (id ? saved.rides[id] : undefined));
  return (
    <Screen title={t('help.title')} onBack={navigation.goBack}>
      {route.name === 'SignInHelp' && <Text tone="muted">{t('help.signedOut')}</Text>}
      {route.name === 'Help' && (ride ? <RideHelp key={ride.id} ride={ride} /> : <RecentRides />)}
      <OperatorLinks ride={ride} />
    </Screen>
  );
}
