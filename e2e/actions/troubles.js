// What can befall an action. Each is tried on every row of the table in ../actions.test.js.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { eventually } from '../../test/support/clients.js';

/** Hands the action's first request to `meddle`, and returns a list that gains every one it sends. */
async function intercept({ phone }, { request }, meddle = (route) => route.continue()) {
  const [method, path] = request.split(' ');
  const pattern = new RegExp(`^${path.replace(':id', '[^/]+')}$`);
  const sent = [];
  await phone.page.route(
    (url) => pattern.test(url.pathname),
    (route) => {
      if (route.request().method() !== method) return route.continue();
      return sent.push(route.request()) === 1 ? meddle(route) : route.continue();
    },
  );
  return sent;
}

/** Runs in the page: whatever in the topmost dialog or screen can still be tapped or typed in. */
function usableControls() {
  const top = document.querySelector('[role=dialog]') ?? document;
  return [...top.querySelectorAll('[role=button], [role=radio], [role=switch], input, textarea')]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true], [inert]'))
    .filter((control) => control.ariaDisabled !== 'true' && !control.readOnly)
    .map((control) => control.ariaLabel ?? control.textContent);
}

const press = (scene, row) => (row.press ? row.press(scene) : scene.phone.tap(row.button, row.role));

async function expectDone(scene, row) {
  await row.showsDone(scene);
  await eventually(() => row.isDoneOnce(scene));
}

export const TROUBLES = {
  async 'a slow reply'(scene, row, underWay) {
    const { phone } = scene;
    let release;
    const released = new Promise((resolve) => (release = resolve));
    await intercept(scene, row, async (route) => {
      const response = await route.fetch();
      await released;
      await route.fulfill({ response });
    });
    await press(scene, row);
    if (!row.needsNoReply) {
      await phone.sees(underWay);
      assert.deepEqual(await phone.page.evaluate(usableControls), []);
      await phone.page.keyboard.press('Escape');
      if (!row.isFirstScreen) await phone.page.evaluate(() => history.back());
      await sleep(400);
      assert.ok(await phone.text(underWay).isVisible(), 'the screen waits');
    }
    release();
    await expectDone(scene, row);
  },

  async 'a double tap'(scene, row) {
    const sent = await intercept(scene, row);
    await (row.pressTwice ? row.pressTwice(scene) : scene.phone.tapTwice(row.button, row.role));
    await expectDone(scene, row);
    assert.equal(sent.length, 1);
  },

  async 'a lost request'(scene, row) {
    await intercept(scene, row, (route) => route.abort());
    await press(scene, row);
    await row.afterLostRequest?.(scene);
    await expectDone(scene, row);
  },

  async 'a lost reply'(scene, row) {
    await intercept(scene, row, async (route) => {
      await route.fetch();
      await route.abort();
    });
    await press(scene, row);
    await row.afterLostReply?.(scene);
    await expectDone(scene, row);
  },

  // It lands while the request is on its way, so that the app cannot have heard of it.
  async 'a change from a second device'(scene, row) {
    await intercept(scene, row, async (route) => {
      await row.meanwhile(scene);
      await route.continue();
    });
    await press(scene, row);
    await (row.afterChange ? row.afterChange(scene) : expectDone(scene, row));
  },
};
