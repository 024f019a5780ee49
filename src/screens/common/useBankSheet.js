/** @import { AskBank, BankAnswer } from '../../shared/bank.js' */
/** @import { Verification } from '../../shared/rules/types.js' */
import { useState } from 'react';

/**
 * Give `ask` to an action that may need the rider's bank, and `props` to a `BankSheet` inside the same
 * screen or dialog: iOS shows a second dialog only from within the first.
 */
export function useBankSheet() {
  const [asked, setAsked] = useState(
    /** @type {{ verification: Verification, resolve: (answer: BankAnswer) => void } | null} */ (null),
  );

  /** @type {AskBank} */
  const ask = (verification) => new Promise((resolve) => setAsked({ verification, resolve }));

  /** @param {BankAnswer} answer */
  function onAnswer(answer) {
    setAsked(null);
    asked?.resolve(answer);
  }

  return { ask, props: { verification: asked?.verification ?? null, onAnswer } };
}
