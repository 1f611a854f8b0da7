/** The release settings of the checks and tests. Equal values let them share Metro's cache. */
export const EXAMPLE_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'http://127.0.0.1:18300',
  EXPO_PUBLIC_FALLBACK_NUMBER: '+27825550911',
};
