import { expect, test as baseTest } from '@playwright/test';

import { startServerProcess } from '../../../server/dev/server-process';
import { getButton } from './actions';
import { startStaticServer } from './local-servers';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const CONSOLE_VIEWPORT = { width: 1366, height: 800 };

// Written by Chromium or a library, not by our code. expo-audio discards the promise of play(),
// which rejects when a sound is stopped before it has loaded.
const IGNORED_CONSOLE_MESSAGES = /Failed to load resource|The play\(\) request was interrupted/;

export const test = baseTest.extend({
  appServer: [
    async ({}, provide) => {
      const appServer = await startStaticServer('dev/dist');
      await provide(appServer);
      appServer.stop();
    },
    { scope: 'worker' },
  ],

  /** A dev server with fresh seed data for each test. */
  server: async ({}, provide, testInfo) => {
    const server = await startServerProcess('server/dev/main.ts', {
      LOG_LEVEL: 'info',
      UPLOAD_DIRECTORY: testInfo.outputPath('uploads'),
    });
    await provide(server);
    await server.stopProcess('SIGKILL');
  },

  /**
   * `openApp(login)` opens the dev app in a new tab, signed in as that label of TEST_LOGINS or
   * signed out. An error or warning in the browser console fails the test.
   */
  openApp: async ({ context, appServer, server }, provide) => {
    const consoleMessages = [];
    context.on('weberror', (error) => consoleMessages.push(String(error.error())));
    context.on('console', (message) => {
      if (message.type() === 'error' || message.type() === 'warning') {
        consoleMessages.push(message.text());
      }
    });
    await context.addInitScript((url) => {
      if (location.protocol === 'http:') {
        sessionStorage.setItem('devServerUrl', url);
      }
    }, server.url);

    await provide(async (login = '') => {
      const page = await context.newPage();
      await page.setViewportSize(/agent|handler/i.test(login) ? CONSOLE_VIEWPORT : PHONE_VIEWPORT);
      await page.goto(appServer.url);
      if (login) {
        await getButton(page, 'Simulator').click();
        await getButton(page, login).click();
        await expect(page.getByRole('dialog', { name: 'Simulator' })).toBeHidden();
      }
      return page;
    });

    expect(consoleMessages.filter((text) => !IGNORED_CONSOLE_MESSAGES.test(text))).toEqual([]);
  },
});
