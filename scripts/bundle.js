// Builds the production Hermes bundles for both phones, and makes the native checks that need no SDK.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const MAX_BUNDLE_MB = 6;

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT = join(ROOT, 'dist/phones');
const PLATFORMS = /** @type {const} */ (['ios', 'android']);
const { resolve } = createRequire(import.meta.url);

/** @param {string} path */
const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

/**
 * Returns what the tool printed; a failure throws with its error output.
 * @param {string} tool
 * @param {string[]} args
 */
const run = (tool, ...args) =>
  execFileSync(process.execPath, [resolve(tool), ...args], {
    cwd: ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

/** Exports both bundles into dist/phones, and returns the size of each one's bytecode. */
export function bundleForPhones() {
  // As in the native release builds, debug information goes into source maps and not into the bytecode.
  run('expo/bin/cli', 'export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', OUTPUT);
  const { fileMetadata } = readJson(join(OUTPUT, 'metadata.json'));
  return PLATFORMS.map((platform) => {
    const { bundle } = fileMetadata[platform];
    if (!bundle.endsWith('.hbc')) throw new Error(`The ${platform} bundle is not Hermes bytecode.`);
    return { platform, megabytes: statSync(join(OUTPUT, bundle)).size / 1e6 };
  });
}

/** The app's libraries are development dependencies, which the native builds must find all the same. */
function nativeLibraries() {
  return Object.keys(readJson(join(ROOT, 'package.json')).devDependencies)
    .map((name) => ({ name, folder: join(ROOT, 'node_modules', name) }))
    .filter(({ folder }) =>
      ['', '.kts'].some((kts) => existsSync(join(folder, `android/build.gradle${kts}`))),
    )
    .map(({ name, folder }) => ({ name, codegen: readJson(join(folder, 'package.json')).codegenConfig }));
}

/** @param {string[]} names */
function checkAutolinking(names) {
  run('expo/bin/autolinking', 'verify');
  for (const platform of PLATFORMS) {
    /** @type {(command: string, target: string) => string} */
    const ask = (command, target) => run('expo/bin/autolinking', command, '--json', '--platform', target);
    /** @type {{ modules: { packageName: string }[] }} */
    const { modules } = JSON.parse(ask('resolve', platform === 'ios' ? 'apple' : platform));
    const { dependencies } = JSON.parse(ask('react-native-config', platform));
    const linked = [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
    const missing = names.filter((name) => !linked.includes(name));
    if (missing.length > 0) throw new Error(`Not linked on ${platform}: ${missing.join(', ')}`);
  }
}

/** @param {string[]} specs */
function checkCodegen(specs) {
  const folder = mkdtempSync(join(tmpdir(), 'codegen-'));
  try {
    run('react-native/scripts/generate-codegen-artifacts.js', '-p', ROOT, '-t', 'all', '-o', folder);
    const generated = readdirSync(folder, { recursive: true }).join();
    const missing = specs.filter((spec) => !generated.includes(spec));
    if (missing.length > 0) throw new Error(`Codegen wrote nothing for: ${missing.join(', ')}`);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const libraries = nativeLibraries();
  const specs = libraries.flatMap(({ codegen }) =>
    codegen && !codegen.includesGeneratedCode ? codegen.name : [],
  );
  checkAutolinking(libraries.map(({ name }) => name));
  checkCodegen(specs);
  console.log(`${libraries.length} native libraries link on both phones; codegen ran for ${specs.length}.`);

  for (const { platform, megabytes } of bundleForPhones()) {
    console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode (at most ${MAX_BUNDLE_MB})`);
    if (megabytes > MAX_BUNDLE_MB) process.exitCode = 1;
  }
}
