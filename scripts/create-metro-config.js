const { availableParallelism } = require('node:os');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const ROOT_DIRECTORY = path.join(__dirname, '..');

/** The Metro configuration of both Expo project roots: the repository's and dev/. */
module.exports = function createMetroConfig(projectRoot) {
  // A web build compiles these in, and Metro's cache would otherwise keep an earlier build's values.
  const cacheVersion = `${process.env.EXPO_PUBLIC_API_URL} ${process.env.EXPO_PUBLIC_FALLBACK_NUMBER}`;
  // Metro's default is one worker on two cores.
  const maxWorkers = Math.min(availableParallelism(), 8);
  return withNativeWind(
    { ...getDefaultConfig(projectRoot), cacheVersion, maxWorkers, watchFolders: [ROOT_DIRECTORY] },
    {
      input: path.join(ROOT_DIRECTORY, 'global.css'),
      configPath: path.join(ROOT_DIRECTORY, 'tailwind.config.ts'),
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    },
  );
};
