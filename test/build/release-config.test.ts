import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { EXAMPLE_SETTINGS } from '../../scripts/example-settings';

/** Evaluates app.config.ts, as `expo prebuild` and every release bundle do first. */
function loadReleaseConfig(overrides) {
  return spawnSync(process.execPath, ['scripts/expo.js', 'config'], {
    cwd: path.join(__dirname, '..', '..'),
    env: { ...process.env, EXPO_NO_DOTENV: '1', ...EXAMPLE_SETTINGS, ...overrides },
    encoding: 'utf8',
  });
}

describe('a release build', () => {
  it('accepts an API address and a fallback number', () => {
    expect(loadReleaseConfig({}).status).toBe(0);
  });

  it.each([
    ['a missing API address', 'EXPO_PUBLIC_API_URL', undefined],
    ['the empty fallback number of .env.example', 'EXPO_PUBLIC_FALLBACK_NUMBER', ''],
  ])('refuses %s and names %s', (_description, name, value) => {
    const { status, stderr } = loadReleaseConfig({ [name]: value });
    expect({ status, stderr }).toEqual({
      status: 1,
      stderr: expect.stringContaining(`${name} must`),
    });
  });
});
