import { spawnSync } from 'node:child_process';
import path from 'node:path';

const VALID_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.test',
  EXPO_PUBLIC_FALLBACK_NUMBER: '+27825550911',
};

/** Evaluates app.config.ts, as `expo prebuild` and every release bundle do first. */
function loadReleaseConfig(overrides) {
  return spawnSync(process.execPath, ['scripts/expo.js', 'config'], {
    cwd: path.join(__dirname, '..', '..'),
    env: { ...process.env, EXPO_NO_DOTENV: '1', ...VALID_SETTINGS, ...overrides },
    encoding: 'utf8',
  });
}

describe('a release build', () => {
  it('accepts an API address and a fallback number', () => {
    expect(loadReleaseConfig({}).status).toBe(0);
  });

  it.each([
    ['a missing API address', 'EXPO_PUBLIC_API_URL', undefined],
    ['an API address without TLS', 'EXPO_PUBLIC_API_URL', 'http://api.example.test'],
    ['a missing fallback number', 'EXPO_PUBLIC_FALLBACK_NUMBER', undefined],
    ['the empty fallback number of .env.example', 'EXPO_PUBLIC_FALLBACK_NUMBER', ''],
  ])('refuses %s and names %s', (_description, name, value) => {
    const { status, stderr } = loadReleaseConfig({ [name]: value });
    expect({ status, stderr }).toEqual({
      status: 1,
      stderr: expect.stringContaining(`${name} must`),
    });
  });
});
