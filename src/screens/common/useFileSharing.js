import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { asProblem, problemText } from '../../shared/problem.js';

/** @typedef {'pdf' | 'csv'} Format */

const FAILURES = /** @type {const} */ ({ pdf: 'receipt.shareFailed', csv: 'statements.csvFailed' });

/** Which file a screen is making for the share sheet, or why the last one did not get there. */
export function useFileSharing() {
  const { t } = useTranslation();
  const [making, setMaking] = useState(/** @type {Format | null} */ (null));
  const [failure, setFailure] = useState(/** @type {string | undefined} */ (undefined));

  /**
   * @param {Format} format
   * @param {() => Promise<void>} makeAndShare
   */
  async function share(format, makeAndShare) {
    setMaking(format);
    setFailure(undefined);
    try {
      await makeAndShare();
    } catch (error) {
      const problem = asProblem(Object(error));
      setFailure(problem.code === 'INTERNAL' ? t(FAILURES[format]) : problemText(problem));
    }
    setMaking(null);
  }

  return { making, failure, share };
}
