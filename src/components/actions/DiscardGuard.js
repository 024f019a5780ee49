/** @import { NavigationAction } from '@react-navigation/native' */
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button.js';
import { Dialog } from '../Dialog.js';
import { Text } from '../Text.js';
import { ActionButton } from './ActionButton.js';
import { useLocked } from './actionContext.js';

/**
 * Asks before leaving loses what was typed. Once that is sent it may be saved, so there is no question.
 * @param {{ when: boolean }} props
 */
export function DiscardGuard({ when }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sent = useLocked();
  const [held, setHeld] = useState(/** @type {NavigationAction | null} */ (null));
  usePreventRemove(when && !sent, ({ data }) => setHeld(data.action));
  if (!held) return null;

  const stay = () => setHeld(null);
  const leave = () => {
    setHeld(null);
    navigation.dispatch(held);
  };
  return (
    <Dialog title={t('discard.title')} onClose={stay}>
      <Text tone="muted">{t('discard.body')}</Text>
      <ActionButton kind="danger" title={t('discard.leave')} terms={[]} onPress={leave} />
      <Button title={t('discard.stay')} onPress={stay} />
    </Dialog>
  );
}
