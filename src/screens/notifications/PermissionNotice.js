import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';
import { turnOnPush } from '../../redux/pushPermission.js';
import { layout } from '../../shared/theme.js';

/** Says why this device shows no notifications, and how to get them. */
export function PermissionNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const permission = useAppSelector((state) => state.settings.pushPermission);
  if (permission === 'unavailable') {
    return (
      <Notice
        tone="accent"
        message={t(Platform.OS === 'web' ? 'notifications.inBrowser' : 'notifications.unavailable')}
      />
    );
  }
  return (
    permission === 'off' && (
      <View style={layout.stack}>
        <Notice tone="accent" message={t('notifications.off')} />
        <Button title={t('notifications.turnOn')} onPress={() => dispatch(turnOnPush())} />
      </View>
    )
  );
}
