import Share from 'react-native-share';

/**
 * Opens the system's share sheet.
 * @param {{ url: string, message: string }} link
 * @returns {Promise<'offered' | 'copied'>}
 */
export async function shareLink({ url, message }) {
  // As one text, since an iPhone's Copy and several messengers keep only one of the two.
  await Share.open({ message: `${message} ${url}`, failOnCancel: false });
  return 'offered';
}
