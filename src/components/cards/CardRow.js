/** @import { CardFace } from '../../shared/rules/types.js' */
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { cardName } from '../../shared/text/format.js';
import { Row } from '../Row.js';

/**
 * The card that a ride is paid with.
 * @param {{ card: CardFace | undefined, onPress?: () => void, disabled?: boolean }} props
 */
export function CardRow({ card, onPress, disabled }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const title = card ? cardName(locale, card) : t('cards.choose');
  return (
    <Row
      icon="card-outline"
      title={title}
      label={t('cards.methodLabel', { card: title })}
      onPress={onPress}
      disabled={disabled}
    />
  );
}
