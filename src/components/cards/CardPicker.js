/** @import { WalletCard } from '../../shared/wallet.js' */
import { useTranslation } from 'react-i18next';
import { Button } from '../Button.js';
import { Dialog } from '../Dialog.js';
import { CardChoices } from './CardChoices.js';

/**
 * @param {object} props
 * @param {boolean} props.visible
 * @param {WalletCard[]} props.cards
 * @param {string | undefined} props.selectedId
 * @param {(card: WalletCard) => void} props.onPick
 * @param {() => void} props.onAdd
 * @param {() => void} props.onClose
 */
export function CardPicker({ visible, onAdd, onClose, ...choices }) {
  const { t } = useTranslation();
  if (!visible) return null;
  return (
    <Dialog title={t('cards.method')} onClose={onClose}>
      <CardChoices label={t('cards.title')} {...choices} />
      <Button kind="quiet" title={t('cards.add')} onPress={onAdd} />
    </Dialog>
  );
}
