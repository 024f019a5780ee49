const frame = Object.assign(document.createElement('iframe'), { tabIndex: -1, ariaHidden: 'true' });
frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';

/**
 * Opens the browser's print dialog, which saves as PDF. The frame stays afterwards, because some
 * browsers return from `print()` before they have read it.
 * @param {{ html: string, title: string }} page
 */
export async function sharePdf({ html, title }) {
  await new Promise((onload) => document.body.append(Object.assign(frame, { title, srcdoc: html, onload })));
  frame.contentWindow?.print();
}
