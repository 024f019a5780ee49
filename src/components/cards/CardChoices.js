/** @import { WalletCard } from '../../shared/wallet.js' */
import { View } from 'react-native';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { cardName } from '../../shared/text/format.js';
import { validity } from '../../shared/wallet.js';
import { Row } from '../Row.js';

/** @param {{ label: string, cards: WalletCard[], selectedId: string | undefined, onPick: (card: WalletCard) => void }} props */
export function CardChoices({ label, cards, selectedId, onPick }) {
  const locale = useLocale();
  return (
    <View role="radiogroup" aria-label={label}>
      {cards.map((card) => (
        <Row
          key={card.id}
          icon="card-outline"
          title={cardName(locale, card)}
          detail={validity(locale, card)}
          disabled={card.isExpired}
          checked={card.id === selectedId}
          onPress={() => onPick(card)}
        />
      ))}
    </View>
  );
}
