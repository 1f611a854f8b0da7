import { parseAppConfig } from '../app-config';

const VALID_CONFIG = { apiUrl: 'https://api.example.co.za', fallbackNumber: '+27105550100' };

it.each([
  [{ apiUrl: undefined }, 'EXPO_PUBLIC_API_URL'],
  [{ apiUrl: 'http://api.example.co.za' }, 'EXPO_PUBLIC_API_URL must use https'],
  [{ fallbackNumber: undefined }, 'EXPO_PUBLIC_FALLBACK_NUMBER'],
  [{ fallbackNumber: '010 555 0100' }, 'EXPO_PUBLIC_FALLBACK_NUMBER must have the form'],
])('refuses %p and names the variable', (overrides, expected) => {
  expect(() => parseAppConfig({ ...VALID_CONFIG, ...overrides })).toThrow(expected);
});

it('removes a trailing slash from the API address', () => {
  expect(parseAppConfig({ ...VALID_CONFIG, apiUrl: `${VALID_CONFIG.apiUrl}/` })).toEqual(
    VALID_CONFIG,
  );
});
