/** @import { NavigationAction } from '@react-navigation/native' */
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button.js';
import { Dialog } from './Dialog.js';
import { Text } from './Text.js';

const GOING_BACK = ['GO_BACK', 'POP'];

/**
 * Asks before going back loses what was typed. A screen that has saved leaves by any other action.
 * @param {{ when: boolean }} props
 */
export function DiscardGuard({ when }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState(/** @type {NavigationAction | null} */ (null));
  usePreventRemove(when, ({ data: { action } }) =>
    GOING_BACK.includes(action.type) ? setHeld(action) : navigation.dispatch(action),
  );
  if (!held) return null;

  const stay = () => setHeld(null);
  const leave = () => {
    setHeld(null);
    navigation.dispatch(held);
  };
  return (
    <Dialog title={t('discard.title')} onClose={stay}>
      <Text tone="muted">{t('discard.body')}</Text>
      <Button kind="danger" title={t('discard.leave')} onPress={leave} />
      <Button title={t('discard.stay')} onPress={stay} />
    </Dialog>
  );
}
