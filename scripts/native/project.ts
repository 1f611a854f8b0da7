import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import { EXAMPLE_SETTINGS } from '../example-settings';

export const ROOT_DIRECTORY = path.join(__dirname, '..', '..');
export const MODULE_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules', 'siyeza-device');

const SOURCE_DIRECTORIES = { '.kt': 'android/src', '.swift': 'ios' };

export type SourceExtension = keyof typeof SOURCE_DIRECTORIES;

interface NativeConfig {
  android: { manifest: AndroidManifest };
  ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
}

/** Runs a Node script in `projectRoot` with `--json`, and parses its output. */
export function runJsonCommand<Result>(projectRoot: string, args: string[]): Result {
  const output = execFileSync(process.execPath, [...args, '--json'], {
    cwd: projectRoot,
    env: { ...process.env, ...EXAMPLE_SETTINGS },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

/** Returns what the config plugins would write during `expo prebuild`. */
export function introspectConfig(projectRoot: string): NativeConfig {
  const args = [require.resolve('../expo'), 'config', '--type', 'introspect'];
  const config = runJsonCommand<{ _internal: { modResults: NativeConfig } }>(projectRoot, args);
  return config._internal.modResults;
}

export function readSourceFiles(extension: SourceExtension): { name: string; text: string }[] {
  const directory = path.join(MODULE_DIRECTORY, SOURCE_DIRECTORIES[extension]);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith(extension))
    .map((name) => ({ name, text: readFileSync(path.join(directory, name), 'utf8') }));
}

/** `className` includes the package of a Kotlin class. */
export function hasClass(extension: SourceExtension, className: string): boolean {
  return readSourceFiles(extension).some(({ text }) => {
    const packageName = /^package (.+)/.exec(text)?.[1];
    const prefix = packageName ? `${packageName}.` : '';
    return [...text.matchAll(/\bclass (\w+)/g)].some(([, name]) => prefix + name === className);
  });
}
