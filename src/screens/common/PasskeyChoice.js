/** @import { usePasskeyChoice } from './usePasskeyChoice.js' */
import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '../../components/SwitchRow.js';
import { Text } from '../../components/Text.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { passkeyHistory, passkeyName } from '../../shared/passkeyText.js';
import { space } from '../../shared/theme.js';

/**
 * @param {{ choice: ReturnType<typeof usePasskeyChoice>, keepsOwn?: boolean }} props
 *   With `keepsOwn`, the passkey that signed this device in cannot be switched off.
 */
export function PasskeyChoice({ choice: { passkeys, keep, choose }, keepsOwn }) {
  const locale = useLocale();
  const { t } = locale;
  const count = passkeys.length - keep.length;
  return (
    <View>
      <Text variant="small" tone="muted">
        {t('passkeys.keepHint')}
      </Text>
      {passkeys.map((passkey) => (
        <SwitchRow
          key={passkey.id}
          title={passkeyName(locale, passkey)}
          detail={passkeyHistory(locale, passkey)}
          on={keep.includes(passkey.id)}
          disabled={keepsOwn && passkey.signedInHere}
          onChange={(on) => choose(passkey.id, on)}
        />
      ))}
      <Text aria-live="polite" style={styles.outcome}>
        {count > 0 ? t('passkeys.dropped', { count }) : t('passkeys.noneDropped')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ outcome: { marginTop: space.md } });
