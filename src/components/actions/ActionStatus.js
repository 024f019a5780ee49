/** @import { NoticeAction } from '../Notice.js' */
import { useTranslation } from 'react-i18next';
import { problemText } from '../../shared/problem.js';
import { Notice } from '../Notice.js';
import { useReveal } from '../reveal.js';
import { isInDoubt, useActionScope } from './actionContext.js';

/**
 * @typedef {object} StatusProps
 * @property {string | null | false} [notice] What stands in the way, or better words for the refusal.
 * @property {NoticeAction | false} [remedy]
 */

/**
 * Says what is under way, or why it was refused.
 * @param {StatusProps} props
 */
export function ActionStatus({ notice, remedy }) {
  const { t } = useTranslation();
  const { action } = useActionScope();
  const { phase, name, problem } = action;
  const ref = useReveal(phase === 'idle' ? problem && 'refused' : phase);
  if (phase === 'idle' || !name) {
    const tone = !notice && problem?.code === 'TRY_AGAIN' ? 'accent' : 'danger';
    return <Notice ref={ref} tone={tone} message={notice || problemText(problem)} action={remedy} />;
  }
  const doubt = phase === 'overdue' ? 'unknown.overdue' : 'unknown.checking';
  return <Notice ref={ref} tone="accent" message={t(isInDoubt(action) ? doubt : `actions.${name}`)} />;
}
