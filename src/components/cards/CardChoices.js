/** @import { PaymentMethod } from '../../shared/rules/types.js' */
import { View } from 'react-native';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { cardExpiry, cardName } from '../../shared/text/format.js';
import { Row } from '../Row.js';

/** @param {{ label: string, cards: PaymentMethod[], selectedId: string | undefined, onPick: (card: PaymentMethod) => void }} props */
export function CardChoices({ label, cards, selectedId, onPick }) {
  const locale = useLocale();
  return (
    <View role="radiogroup" aria-label={label}>
      {cards.map((card) => (
        <Row
          key={card.id}
          icon="card-outline"
          title={cardName(locale, card)}
          detail={cardExpiry(locale, card)}
          checked={card.id === selectedId}
          onPress={() => onPick(card)}
        />
      ))}
    </View>
  );
}
