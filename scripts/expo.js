// Runs the Expo CLI with no access to Expo's servers, so every npm script works offline.

process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';
// Without this, `expo start` downloads the React Native DevTools.
process.env.EXPO_UNSTABLE_HEADLESS ??= '1';

require('expo/bin/cli');
