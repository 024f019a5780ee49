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

/** The accessibility violations and sideways overflow of what is on screen, frames included. */
export async function audit(page) {
  await page.evaluate(comeToRest);
  const problems = [];
  for (const frame of page.frames()) {
    if (!(await frame.evaluate(() => 'axe' in window))) await frame.evaluate(axe.source);
    problems.push(...(await frame.evaluate(findOverflow)).map((what) => `overflow: ${what}`));
  }
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  for (const { id, nodes } of violations) {
    problems.push(
      ...nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
    );
  }
  return problems;
}

/**
 * Runs in the page: stands in for a phone's large-text setting, which a browser lacks. Titles grow
 * less and icons not at all, as on a phone.
 */
export function enlargeText() {
  const texts = [...document.querySelectorAll('div[dir=auto], h1, h2, input, textarea')]
    .filter((element) => !element.dataset.enlarged && !/ionicons/i.test(getComputedStyle(element).fontFamily))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
  for (const { element, fontSize, lineHeight } of texts) {
    const scale = fontSize > 30 ? 1.3 : 1.5;
    element.dataset.enlarged = 'yes';
    element.style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
  }
}
