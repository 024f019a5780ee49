import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Catches the page that the app sends to the print dialog, which a headless browser does not have. */
export async function catchPrint({ context }) {
  const printed = [];
  await context.exposeFunction('reportPrint', (html) => printed.push(html));
  await context.addInitScript(() => {
    window.print = () => window.top.reportPrint(`<!doctype html>${document.documentElement.outerHTML}`);
  });
  return printed;
}

/** A PDF holds its pieces of text from left to right, so a run of Arabic ones is put back in reading order. */
function textOf(items) {
  const pieces = [];
  let runStart = null;
  for (const { str, dir, hasEOL } of items) {
    if (dir === 'rtl') runStart ??= pieces.length;
    else if (str.trim() !== '') runStart = null;
    pieces.splice(runStart ?? pieces.length, 0, str);
    if (hasEOL) {
      pieces.push('\n');
      runStart = null;
    }
  }
  return pieces.join('').normalize('NFKC');
}

/** Prints `html` in `page` with Playwright's PDF `options`, and reads each sheet's text back. */
export async function printIn(page, html, options) {
  await page.setContent(html);
  const pdf = await getDocument({ data: new Uint8Array(await page.pdf(options)) }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    pages.push(textOf(items));
  }
  await pdf.destroy();
  return pages;
}

/** The same, in a page of its own and to a file at `path`. */
export const printAndRead = async (browser, html, path) =>
  printIn(await (await browser.newContext()).newPage(), html, { path });
