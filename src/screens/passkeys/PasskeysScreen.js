/** @import { Passkey } from '../../shared/rules/types.js' */
/** @import { ScreenProps } from '../../shared/types.js' */
import { useState } from 'react';
import { View } from 'react-native';
import { Submit } from '../../components/actions/Submit.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { Pending } from '../../components/Pending.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { addPasskey } from '../../redux/actions/passkeys.js';
import { passkeysApi } from '../../redux/api/passkeysApi.js';
import { useAction } from '../../redux/hooks/useAction.js';
import { usePasskeysWork } from '../../redux/hooks/usePasskeysWork.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { passkeyHistory, passkeyName } from '../../shared/passkeyText.js';
import { problemText } from '../../shared/problem.js';
import { LIMITS } from '../../shared/rules/limits.js';
import { showMessage } from '../../shared/toast.js';
import { RemovePasskeyDialog } from './RemovePasskeyDialog.js';

/** @param {ScreenProps<'Passkeys'>} props */
export function PasskeysScreen({ navigation }) {
  const locale = useLocale();
  const { t } = locale;
  const action = useAction();
  const workHere = usePasskeysWork();
  const passkeys = useAppSelector((state) => state.settings.passkeys);
  const { error, refetch } = passkeysApi.usePasskeysQuery(undefined, { refetchOnMountOrArgChange: true });
  const [removing, setRemoving] = useState(/** @type {Passkey | null} */ (null));
  const full = (passkeys?.length ?? 0) >= LIMITS.passkeys;
  const hindrance = workHere ? full && problemText('TOO_MANY_PASSKEYS') : t('passkeys.notHere');

  return (
    <Screen
      title={t('passkeys.title')}
      action={action}
      onBack={navigation.goBack}
      footer={
        <Submit
          title={t('passkeys.add')}
          terms={[]}
          notice={action.online && hindrance}
          disabled={!passkeys || Boolean(hindrance)}
          onPress={() => action.run(addPasskey(), { onDone: () => showMessage(t('passkeys.added')) })}
        />
      }
    >
      {!passkeys && <Pending error={error} onRetry={refetch} />}
      {passkeys?.length === 0 && (
        <EmptyState icon="key-outline" title={t('passkeys.empty')} hint={t('passkeys.purpose')} />
      )}
      {Boolean(passkeys?.length) && <Text tone="muted">{t('passkeys.purpose')}</Text>}
      <View>
        {passkeys?.map((passkey) => (
          <Row
            key={passkey.id}
            icon="key-outline"
            title={passkeyName(locale, passkey)}
            detail={passkeyHistory(locale, passkey)}
            accessory={
              <IconButton
                icon="trash-outline"
                label={t('passkeys.removeLabel', { name: passkeyName(locale, passkey) })}
                disabled={!action.online}
                onPress={() => {
                  action.dismiss();
                  setRemoving(passkey);
                }}
              />
            }
          />
        ))}
      </View>
      {removing && <RemovePasskeyDialog passkey={removing} onClose={() => setRemoving(null)} />}
    </Screen>
  );
}
