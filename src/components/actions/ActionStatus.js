/** @import { NoticeAction } from '../Notice.js' */
import { useTranslation } from 'react-i18next';
import { problemText } from '../../shared/problem.js';
import { Notice } from '../Notice.js';
import { useActionScope } from './actionContext.js';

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
  const { phase, name, problem } = useActionScope().action;
  if (phase === 'idle' || !name) return <Notice message={notice || problemText(problem)} action={remedy} />;
  const inDoubt = phase === 'checking' || phase === 'overdue';
  return <Notice tone="accent" message={t(inDoubt ? `unknown.${phase}` : `actions.${name}`)} />;
}
