import { execFile } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { promisify } from 'node:util';

import { test as baseTest } from '@playwright/test';

import { EXAMPLE_SETTINGS } from '../../../scripts/example-settings';
import { buildEnvironment, startServerProcess } from '../../../server/dev/server-process';
import { CONSOLE_VIEWPORT } from './fixtures';
import { startSmsGateway, startStaticServer } from './local-servers';

export const API_URL = EXAMPLE_SETTINGS.EXPO_PUBLIC_API_URL;
const CONSOLE_DIRECTORY = '.expo/console-test';

function runProgram(file, args, environment = {}) {
  return promisify(execFile)(file, args, { env: { ...process.env, ...environment } });
}

export const test = baseTest.extend({
  viewport: CONSOLE_VIEWPORT,

  /** The built server and the exported web console, on an empty database. */
  production: [
    async ({}, provide, testInfo) => {
      await runProgram('npm', ['run', 'build', '--prefix', 'server']);
      await runProgram(
        'npm',
        ['run', 'build:console', '--', '--output-dir', CONSOLE_DIRECTORY],
        EXAMPLE_SETTINGS,
      );
      const consoleServer = await startStaticServer(CONSOLE_DIRECTORY);
      const smsGateway = await startSmsGateway();
      let environment, server;

      async function restartServer(dataDirectory) {
        await server?.stopProcess();
        environment = {
          ...buildEnvironment(dataDirectory),
          PORT: new URL(API_URL).port,
          CONSOLE_ORIGIN: consoleServer.url,
          SMS_GATEWAY_URL: smsGateway.url,
        };
        server = await startServerProcess('server/dist/main.js', environment);
      }

      mkdirSync(testInfo.outputPath('data'));
      await restartServer(testInfo.outputPath('data'));
      await provide({
        consoleUrl: consoleServer.url,
        restartServer,
        getNewestCode: () => smsGateway.messages.at(-1).body.slice(0, 6),
        runOperatorCommand: (...args) =>
          runProgram('npm', ['run', 'operator', '--prefix', 'server', '--', ...args], environment),
      });
      await server.stopProcess();
      smsGateway.stop();
      consoleServer.stop();
    },
    { timeout: 600_000 },
  ],
});
