import { CANCEL_REASONS, LINE_LABELS, PROBLEM_MESSAGES } from '../../rules/messages.js';

/** The API's codes, and what the server itself writes: emails, pushes and pages. */
export const server = {
  problems: PROBLEM_MESSAGES,
  lines: LINE_LABELS,
  cancelReasons: CANCEL_REASONS,
};
