// Installs the package as a user would, so it needs the npm registry. The git test sees commits only.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { ok } from '../support/clients.js';
import { launch } from '../support/launch.js';

const CHECKOUT = fileURLToPath(new URL('../..', import.meta.url));

// npm hands its settings, this project's folder among them, to scripts through the environment.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_(package|lifecycle|config_local_prefix)/.test(name)),
);
const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, env, stdio: 'pipe' });

const SOURCES = {
  'npm pack': (folder) => {
    npm(CHECKOUT, 'pack', '--pack-destination', folder);
    return join(
      folder,
      readdirSync(folder).find((name) => name.endsWith('.tgz')),
    );
  },
  'a git URL': () => `git+${pathToFileURL(CHECKOUT)}`,
};

for (const [source, specIn] of Object.entries(SOURCES)) {
  test(`installed from ${source}, npx serves the app and books a ride`, async (t) => {
    const folder = mkdtempSync(join(tmpdir(), 'installed-'));
    writeFileSync(join(folder, 'package.json'), '{}');
    npm(folder, 'install', '--legacy-peer-deps', specIn(folder));
    const running = await launch({}, { command: ['npx', '--no', 'premium-car-booking'], cwd: folder });
    t.after(async () => {
      await running.stop();
      rmSync(folder, { recursive: true });
    });

    const [, script] = /<script src="([^"]+)"/.exec(await ok(running.api('GET', '/')));
    const bundle = await ok(running.api('GET', script));
    const fonts = [...bundle.matchAll(/"(\/assets\/[^"]+\.ttf)"/g)].map(([, path]) => path);
    assert.ok(fonts.length > 0);
    for (const font of fonts) assert.equal((await running.api('GET', font)).status, 200, font);

    assert.equal((await (await running.signUp()).book()).status, 'REQUESTED');
    assert.ok(existsSync(join(folder, '.data', 'database')));
    assert.ok(!existsSync(join(folder, 'node_modules', 'react-native')));
  });
}
