/** @import { BankAnswer } from '../../shared/bank.js' */
/** @import { Verification } from '../../shared/rules/types.js' */
import { useWindowDimensions, View } from 'react-native';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { space } from '../../shared/theme.js';
import { Dialog } from '../Dialog.js';
import { CardPage } from './CardPage';
import { bankCheckAddress } from './cardPages.js';

/** A bank lays its challenge out for 400 pt or more. */
const TALLEST = 520;
const ROOM_ABOVE = 130;

/**
 * 3-D Secure. It closes by itself unless the bank has a question for the rider.
 * @param {{ verification: Verification | null, onAnswer: (answer: BankAnswer) => void }} props
 */
export function BankSheet({ verification, onAnswer }) {
  const { t, language } = useLocale();
  const height = Math.min(TALLEST, useWindowDimensions().height - ROOM_ABOVE);
  if (!verification) return null;
  const address = bankCheckAddress(language, verification);
  return (
    <Dialog title={t('bank.title')} onClose={() => onAnswer({ type: 'cancelled' })}>
      <View style={{ height, marginHorizontal: -space.gutter }}>
        <CardPage
          key={address}
          title={t('bank.frame')}
          address={address}
          onMessage={(message) => message.type !== 'nonce' && onAnswer(message)}
          onFailure={() => onAnswer({ type: 'unavailable' })}
        />
      </View>
    </Dialog>
  );
}
