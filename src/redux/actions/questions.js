/** @import { Question } from '../../shared/rules/types.js' */
/** @import { NewQuestion } from '../api/questionsApi.js' */
/** @import { Action } from './perform.js' */
import { questionsApi } from '../api/questionsApi.js';

/**
 * The API answers an id that it has seen with the question that it made.
 * @param {NewQuestion} question
 * @returns {Action<Question>}
 */
export const askQuestion = (question) => ({
  name: 'askQuestion',
  send: ({ untilAnswered }) => untilAnswered(questionsApi.endpoints.askQuestion, question),
});
