import axe from 'axe-core';

/** Runs in the page: the text and controls that are cut off by the sides of the screen. */
function findOverflow() {
  const width = document.documentElement.clientWidth;
  const scrollsSideways = (element) =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  const cutOff = [...document.querySelectorAll('[dir], [role=button], input, textarea, label, p, button')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .filter(
      (element) => !element.closest('[aria-hidden=true], [inert]') && !scrollsSideways(element.parentElement),
    )
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > width + 1;
    })
    .map((element) => element.ariaLabel ?? element.textContent);
  return document.documentElement.scrollWidth > width ? ['the page', ...cutOff] : cutOff;
}

/** Runs in the page: resolves once nothing has changed for a few frames, so that no slide is caught midway. */
async function comeToRest() {
  let quietFrames = 0;
  const changes = new MutationObserver(() => (quietFrames = 0));
  changes.observe(document, { subtree: true, attributes: true, childList: true });
  await document.fonts.ready;
  for (let frames = 0; quietFrames++ < 6 && frames < 300; frames++) await new Promise(requestAnimationFrame);
  changes.disconnect();
}

/**
 * Runs in the page: stands in for a phone's large-text setting, which a browser lacks. Titles grow
 * less and icons not at all, as on a phone. Returns what puts the text back.
 */
function enlargeText() {
  const texts = [...document.querySelectorAll('div[dir=auto], div[lang], h1, h2, input, textarea')]
    .filter((element) => !/ionicons/i.test(getComputedStyle(element).fontFamily))
    .map((element) => {
      const { style } = element;
      const { fontSize, lineHeight } = getComputedStyle(element);
      const own = { fontSize: style.fontSize, lineHeight: style.lineHeight };
      return { style, own, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
  for (const { style, fontSize, lineHeight } of texts) {
    const scale = fontSize > 30 ? 1.3 : 1.5;
    style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) style.lineHeight = `${lineHeight * scale}px`;
  }
  return () => texts.forEach(({ style, own }) => Object.assign(style, own));
}

export async function violations(page) {
  for (const frame of page.frames()) {
    if (!(await frame.evaluate(() => 'axe' in window))) await frame.evaluate(axe.source);
  }
  const found = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return found.violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
  );
}

export const SMALLEST = { width: 320, height: 568 };

const SIZES = [{ width: 430, height: 932 }, { width: 360, height: 740, largeText: true }, SMALLEST];

/**
 * What is wrong with the screen, frames included: sideways overflow at each size, and accessibility
 * violations at the smallest, where it leaves the page. Resizing costs far less than coming here again.
 * @param {(width: number) => Promise<unknown>} [atEachSize]
 */
export async function audit(page, atEachSize) {
  const problems = [];
  for (const { width, height, largeText } of SIZES) {
    await page.setViewportSize({ width, height });
    const enlarged = largeText && (await page.evaluateHandle(enlargeText));
    await page.evaluate(comeToRest);
    for (const frame of page.frames()) {
      problems.push(...(await frame.evaluate(findOverflow)).map((what) => `overflow at ${width}: ${what}`));
    }
    await atEachSize?.(width);
    if (enlarged) await enlarged.evaluate((restore) => restore());
  }
  return [...problems, ...(await violations(page))];
}

/** Runs in the page: what it shows, and what it reads aloud. */
function findWords() {
  const spoken = [...document.querySelectorAll('[aria-label], [placeholder], [alt], [title]')]
    .filter((element) => element.checkVisibility())
    .flatMap((element) =>
      ['aria-label', 'placeholder', 'alt', 'title'].map((name) => element.getAttribute(name) ?? ''),
    );
  return [document.title, document.body.innerText, ...spoken].join('\n');
}

/** The words of the screen and of our own pages in it. A bank's page is the bank's to translate. */
export async function wordsOn(page) {
  const frames = page.frames().filter((frame) => frame.url().startsWith(new URL(page.url()).origin));
  return (await Promise.all(frames.map((frame) => frame.evaluate(findWords)))).join('\n');
}
