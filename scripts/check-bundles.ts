// Exports the production bundles, prints their sizes and fails if one contains dev or test code.

import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXAMPLE_SETTINGS } from './example-settings';
import { ROOT_DIRECTORY } from './native/project';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.expo', 'bundle-check');
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|server)\//;

function exportBundles(): void {
  const args = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') {
    args.push('--no-bytecode');
  }
  execFileSync(process.execPath, [require.resolve('./expo'), ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...EXAMPLE_SETTINGS },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo', 'static', 'js', platform);
  const mapPaths = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .map((name) => path.join(directory, name));
  const sources = mapPaths.flatMap(
    (mapPath): string[] => JSON.parse(readFileSync(mapPath, 'utf8')).sources,
  );
  // Without this, a change in the form of the paths would let any bundle pass.
  if (!sources.includes('/src/root.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/root.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  for (const bundlePath of mapPaths.map((mapPath) => mapPath.replace(/\.map$/, ''))) {
    const sizeMb = statSync(bundlePath).size / 1e6;
    console.log(`PASS ${platform}: ${sizeMb.toFixed(2)} MB, ${path.basename(bundlePath)}`);
  }
}

exportBundles();
['ios', 'android', 'web'].forEach(checkBundle);
