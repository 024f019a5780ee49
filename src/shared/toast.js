import Toast from 'react-native-toast-message';

/**
 * For good news only: a refusal must stay on its screen.
 * @param {string} message
 */
export const showMessage = (message) => Toast.show({ type: 'info', text1: message });
