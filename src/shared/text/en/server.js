import { CANCEL_REASONS, LINE_LABELS, PROBLEM_MESSAGES } from '../../rules/messages.js';

export const server = {
  problems: PROBLEM_MESSAGES,
  lines: LINE_LABELS,
  cancelReasons: CANCEL_REASONS,
};
