/** @import { ShownCard } from '../../shared/wallet.js' */
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { distinctName, validity } from '../../shared/wallet.js';
import { Row } from '../Row.js';

/**
 * The card that a ride is paid with.
 * @param {{ card: ShownCard | undefined, onPress?: () => void, disabled?: boolean }} props
 */
export function CardRow({ card, onPress, disabled }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const title = card ? distinctName(locale, card) : t('cards.choose');
  const expired = card && 'isExpired' in card && card.isExpired ? validity(locale, card) : undefined;
  return (
    <Row
      icon="card-outline"
      title={title}
      detail={expired}
      label={t('cards.methodLabel', { card: expired ? `${title} · ${expired}` : title })}
      onPress={onPress}
      disabled={disabled}
    />
  );
}
