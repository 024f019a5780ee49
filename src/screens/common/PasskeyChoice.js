/** @import { usePasskeyChoice } from './usePasskeyChoice.js' */
import { Pending } from '../../components/Pending.js';
import { Section } from '../../components/Section.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { Text } from '../../components/Text.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { passkeyHistory, passkeyName } from '../../shared/passkeyText.js';

/**
 * Shows nothing to a rider who has no passkeys.
 * @param {{ choice: ReturnType<typeof usePasskeyChoice>, keepsOwn?: boolean }} props
 *   With `keepsOwn`, the passkey that signed this device in cannot be switched off.
 */
export function PasskeyChoice({ choice: { passkeys, keep, choose, isReady, error, refetch }, keepsOwn }) {
  const locale = useLocale();
  const { t } = locale;
  if (!isReady) return <Pending error={error} onRetry={refetch} />;
  if (!passkeys?.length) return null;
  return (
    <Section title={t('passkeys.keepTitle')}>
      <Text variant="small" tone="muted">
        {t('passkeys.keepHint')}
      </Text>
      {passkeys.map((passkey) => (
        <SwitchRow
          key={passkey.id}
          title={passkeyName(locale, passkey)}
          detail={passkeyHistory(locale, passkey)}
          on={Boolean(keep?.includes(passkey.id))}
          disabled={keepsOwn && passkey.signedInHere}
          onChange={(on) => choose(passkey.id, on)}
        />
      ))}
    </Section>
  );
}
