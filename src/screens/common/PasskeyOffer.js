import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionScope } from '../../components/actions/ActionScope.js';
import { Submit } from '../../components/actions/Submit.js';
import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { Text } from '../../components/Text.js';
import { addPasskey } from '../../redux/actions/passkeys.js';
import { passkeysApi } from '../../redux/api/passkeysApi.js';
import { useAction } from '../../redux/hooks/useAction.js';
import { usePasskeysWork } from '../../redux/hooks/usePasskeysWork.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';
import { passkeyOffered } from '../../redux/slices/offers.js';
import { layout, space } from '../../shared/theme.js';
import { showMessage } from '../../shared/toast.js';

/** @param {{ onClose: () => void }} props */
function Offer({ onClose }) {
  const { t } = useTranslation();
  const action = useAction();
  function onDone() {
    showMessage(t('passkeys.added'));
    onClose();
  }
  return (
    <ActionScope action={action}>
      <View style={[layout.stack, layout.ruleAbove, layout.ruleBelow, styles.offer]}>
        <View>
          <View style={layout.row}>
            <Icon name="key-outline" tone="accent" />
            <Text role="heading" aria-level={2} style={layout.fill}>
              {t('passkeys.offer')}
            </Text>
            <IconButton
              leaves
              icon="close-outline"
              label={t('passkeys.notNow')}
              onPress={onClose}
              style={styles.close}
            />
          </View>
          <Text variant="small" tone="muted">
            {t('passkeys.purpose')}
          </Text>
        </View>
        <Submit kind="quiet" title={t('passkeys.add')} onPress={() => action.run(addPasskey(), { onDone })} />
      </View>
    </ActionScope>
  );
}

/**
 * Offers a passkey once, under the first ride booked, to a rider who has none. It waits until the
 * system's question about notifications has been answered.
 */
export function PasskeyOffer() {
  const dispatch = useAppDispatch();
  const workHere = usePasskeysWork();
  const due = useAppSelector(({ offers }) => offers.hasBooked && offers.pushAsked && !offers.passkeyOffered);
  const { currentData } = passkeysApi.usePasskeysQuery(undefined, { skip: !due || !workHere });
  const [shown, setShown] = useState(false);
  useEffect(() => {
    if (!due || !currentData) return;
    setShown(currentData.passkeys.length === 0);
    dispatch(passkeyOffered());
  }, [dispatch, due, currentData]);
  return shown && <Offer onClose={() => setShown(false)} />;
}

const styles = StyleSheet.create({
  offer: { paddingTop: space.sm, paddingBottom: space.gutter },
  close: { marginRight: -space.md },
});
