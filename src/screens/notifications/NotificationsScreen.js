/** @import { Switch } from '../../shared/rules/push.js' */
/** @import { ScreenProps } from '../../shared/types.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionStatus } from '../../components/actions/ActionStatus.js';
import { GUARD_TIME } from '../../components/actions/useGuard.js';
import { Pending } from '../../components/Pending.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { Text } from '../../components/Text.js';
import { switchNotification } from '../../redux/actions/notifications.js';
import { pushApi } from '../../redux/api/pushApi.js';
import { useAction } from '../../redux/hooks/useAction.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { useHasLasted } from '../../shared/hooks/useHasLasted.js';
import { PUSH_KINDS } from '../../shared/rules/push.js';
import { space } from '../../shared/theme.js';
import { PermissionNotice } from './PermissionNotice.js';

/** @param {ScreenProps<'Notifications'>} props */
export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const action = useAction();
  const saved = useAppSelector((state) => state.settings.notifications);
  const { error, refetch } = pushApi.useNotificationsQuery(undefined, { refetchOnMountOrArgChange: true });
  const [last, setLast] = useState(/** @type {{ kind: Switch, on: boolean } | null} */ (null));
  // The second tap of a double tap would undo the first.
  const lastHasSettled = useHasLasted(last && JSON.stringify(last), GUARD_TIME);
  const sending = action.phase !== 'idle';

  /** @type {(kind: Switch, on: boolean) => void} */
  function change(kind, on) {
    setLast({ kind, on });
    action.run(switchNotification(kind, on));
  }

  /**
   * @param {Switch} kind
   * @param {string} title
   */
  const switchFor = (kind, title) => (
    <SwitchRow
      key={kind}
      title={title}
      on={sending && last?.kind === kind ? last.on : Boolean(saved?.[kind])}
      disabled={!action.online || (last?.kind === kind && !lastHasSettled)}
      onChange={(on) => change(kind, on)}
    />
  );

  return (
    <Screen
      title={t('notifications.title')}
      action={action}
      onBack={navigation.goBack}
      footer={(sending || action.problem) && <ActionStatus />}
    >
      {saved ? (
        <>
          <Section title={t('notifications.email')}>
            {switchFor('bookingEmails', t('notifications.bookingEmails'))}
            <Text variant="small" tone="muted" style={styles.hint}>
              {t('notifications.alwaysMailed')}
            </Text>
          </Section>
          <PermissionNotice />
          <Section title={t('notifications.when')}>
            {PUSH_KINDS.map((kind) => switchFor(kind, t(`notifications.kinds.${kind}`)))}
            <Text variant="small" tone="muted" style={styles.hint}>
              {t('notifications.alwaysPushed')}
            </Text>
          </Section>
        </>
      ) : (
        <Pending error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { paddingTop: space.md } });
