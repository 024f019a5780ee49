import Toast from 'react-native-toast-message';
import { problemText } from './problem.js';

/** @param {string} message */
export const showMessage = (message) => Toast.show({ type: 'info', text1: message });

/** @param {{ code?: string }} problem */
export const showProblem = (problem) => Toast.show({ type: 'error', text1: problemText(problem) });
