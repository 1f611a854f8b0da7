import { spawnSync } from 'node:child_process';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- <output directory> [Playwright filters]');
  process.exit(1);
}

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    '--project=screenshots',
    ...playwrightArguments,
  ],
  { stdio: 'inherit', env: { ...process.env, SCREENSHOT_DIRECTORY: outputDirectory } },
);
process.exit(status ?? 1);
