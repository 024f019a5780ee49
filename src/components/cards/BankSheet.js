/** @import { BankAnswer } from '../../shared/bank.js' */
/** @import { Verification } from '../../shared/rules/types.js' */
import { useState } from 'react';
import { Linking, useWindowDimensions, View } from 'react-native';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { space } from '../../shared/theme.js';
import { Dialog } from '../Dialog.js';
import { Notice } from '../Notice.js';
import { CardPage } from './CardPage';
import { bankCheckAddress } from './cardPages.js';

/** A bank lays its challenge out for 400 pt or more. */
const TALLEST = 520;
const ROOM_ABOVE = 130;

/** @typedef {(answer: BankAnswer) => void} OnAnswer */

/** @param {{ address: string, onAnswer: OnAnswer }} props */
function Check({ address, onAnswer }) {
  const { t } = useLocale();
  const height = Math.min(TALLEST, useWindowDimensions().height - ROOM_ABOVE);
  const [linkFailed, setLinkFailed] = useState(false);

  /** @param {string[]} addresses */
  function open([first, ...others]) {
    setLinkFailed(!first);
    if (first) Linking.openURL(first).catch(() => open(others));
  }

  return (
    <>
      <Notice message={linkFailed && t('cardPage.notOpened')} />
      <View style={{ height, marginHorizontal: -space.gutter }}>
        <CardPage
          title={t('bank.frame')}
          address={address}
          onMessage={(message) => message.type !== 'nonce' && onAnswer(message)}
          onFailure={() => onAnswer({ type: 'unavailable' })}
          onLink={open}
        />
      </View>
    </>
  );
}

/**
 * 3-D Secure. It closes by itself unless the bank has a question for the rider.
 * @param {{ verification: Verification | null, onAnswer: OnAnswer }} props
 */
export function BankSheet({ verification, onAnswer }) {
  const { t, language } = useLocale();
  if (!verification) return null;
  const address = bankCheckAddress(language, verification);
  return (
    <Dialog title={t('bank.title')} onClose={() => onAnswer({ type: 'cancelled' })}>
      <Check key={address} address={address} onAnswer={onAnswer} />
    </Dialog>
  );
}
