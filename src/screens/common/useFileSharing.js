/** @import { Problem } from '../../shared/types.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStandingProblem } from '../../redux/hooks/useStandingProblem.js';
import { asProblem, problemText } from '../../shared/problem.js';

/** @typedef {'pdf' | 'csv'} Format */

const FAILURES = /** @type {const} */ ({ pdf: 'receipt.shareFailed', csv: 'statements.csvFailed' });

/** Which file a screen is making for the share sheet, or why the last one did not get there. */
export function useFileSharing() {
  const { t } = useTranslation();
  const [making, setMaking] = useState(/** @type {Format | null} */ (null));
  const [failed, setFailed] = useState(/** @type {{ format: Format, problem: Problem } | null} */ (null));
  const problem = useStandingProblem(failed?.problem);
  const failure = failed?.problem.code === 'INTERNAL' ? t(FAILURES[failed.format]) : problemText(problem);

  /**
   * @param {Format} format
   * @param {() => Promise<void>} makeAndShare
   */
  async function share(format, makeAndShare) {
    setMaking(format);
    setFailed(null);
    try {
      await makeAndShare();
    } catch (error) {
      setFailed({ format, problem: asProblem(Object(error)) });
    }
    setMaking(null);
  }

  return { making, failure, share };
}
