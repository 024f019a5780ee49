// Keeps a shared ride's page current, by asking the server for its <main> whenever that has changed.
const SECOND = 1000;
const SHORTEST_GAP = SECOND;
const AFTER_FAILURE = 3 * SECOND;
/** The server answers within 25 s, so a longer silence is a dead connection. */
const PATIENCE = 35 * SECOND;
const GLIDE_TIME = SECOND;

const main = /** @type {HTMLElement} */ (document.querySelector('main'));
const behind = /** @type {HTMLElement} */ (document.querySelector('.behind p'));

/** @param {number} ms */
const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

function readMap() {
  const car = main.querySelector('.car');
  const translate = car?.getAttribute('transform')?.replace(/\((.*) (.*)\)/, '($1px, $2px)');
  return { car, translate, ground: main.querySelector('.ground')?.innerHTML };
}

/**
 * Parts that are as they were are left alone, so that a screen reader repeats nothing and a selection stays.
 * @param {string} html
 */
function show(html) {
  const fresh = new DOMParser().parseFromString(html, 'text/html').querySelector('main');
  if (fresh?.dataset.seen === undefined) throw new Error('Not this page');
  const before = readMap();
  for (const part of fresh.querySelectorAll('[data-part]')) {
    const shown = main.querySelector(`[data-part="${part.getAttribute('data-part')}"]`);
    if (shown && shown.innerHTML !== part.innerHTML) shown.replaceChildren(...part.childNodes);
  }
  main.dataset.seen = fresh.dataset.seen;

  const after = readMap();
  if (after.ground === before.ground && !matchMedia('(prefers-reduced-motion)').matches)
    after.car?.animate([{ transform: before.translate }, { transform: after.translate }], GLIDE_TIME);
}

/** An ETA would stand still, and go on looking right. */
function fallBehind() {
  behind.hidden = false;
  main.querySelector('[data-part="eta"]')?.replaceChildren();
}

/** Gives how long to leave before asking again, or null once the link has ended. */
async function ask() {
  // An answer that waits for news would keep saying that the page is behind.
  const seen = behind.hidden ? String(main.dataset.seen) : '';
  const query = new URLSearchParams({ seen, language: document.documentElement.lang });
  const response = await fetch(`${location.pathname}/live?${query}`, {
    signal: AbortSignal.timeout(PATIENCE),
  });
  const { ok, status, headers } = response;
  if (status === 200 || status === 404) show(await response.text());
  if (ok || status === 404) behind.hidden = true;
  else fallBehind();
  if (status === 404) return null;
  return Number(headers.get('retry-after')) * SECOND || (ok ? 0 : AFTER_FAILURE);
}

async function follow() {
  for (;;) {
    while (document.hidden)
      await new Promise((resolve) => document.addEventListener('visibilitychange', resolve, { once: true }));
    const paced = pause(SHORTEST_GAP);
    const wait = await ask().catch(() => {
      fallBehind();
      return AFTER_FAILURE;
    });
    if (wait === null) return;
    await Promise.all([paced, pause(wait)]);
  }
}

void follow();
