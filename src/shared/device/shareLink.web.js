/**
 * Opens the browser's share sheet or, where it has none, copies the link.
 * @param {{ url: string, message: string }} link
 * @returns {Promise<'offered' | 'copied'>}
 */
export async function shareLink({ url, message }) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
  await navigator.share({ text: message, url }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
