import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const NO_OUTSIDE_TRAFFIC = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  // Help links to the example operator's pages, which no stray tap should reach.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
];

export function launchBrowser() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    NAMES.map((name) => join(folder, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || onPath.find(existsSync);
  if (!executablePath)
    throw new Error('Install Chromium, or set CHROMIUM_PATH to a Chrome or Chromium program.');
  // A page that asks for no locale gets this one, whatever the machine's own is.
  return chromium.launch({
    executablePath,
    args: [...NO_OUTSIDE_TRAFFIC, '--lang=en-US'],
    env: { ...process.env, LANGUAGE: 'en_US', LC_ALL: 'C.UTF-8' },
  });
}
