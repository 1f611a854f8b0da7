import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { getButton } from './support/actions';
import { buildCrashUpload, closeIncident, dispatchProvider, getQueueRow } from './support/console';
import { API_URL, test } from './support/production';

const AGENT_PHONE = '083 555 0400';
const DRIVER_PHONE = '083 555 0401';

/** Stores a `tel:` link in `window.dialedUrl`. Chromium's own prompt would block the mouse. */
function interceptDialer() {
  navigation.addEventListener('navigate', (event) => {
    if (event.destination.url.startsWith('tel:')) {
      event.preventDefault();
      window.dialedUrl = event.destination.url;
    }
  });
}

test('a production deployment handles an incident over the phone line and survives a restore', async ({
  page,
  request,
  production: { consoleUrl, getNewestCode, restartServer, runOperatorCommand },
}, testInfo) => {
  await test.step('the operator adds an agent and a provider', async () => {
    await runOperatorCommand(
      'add-staff',
      `--phone=${AGENT_PHONE}`,
      '--name=Zoë Nkosi',
      '--role=agent',
    );
    await runOperatorCommand(
      'add-provider',
      '--name=Highveld Medical Rescue',
      '--phone=011 555 0140',
    );
  });

  await test.step('the agent signs in to the console', async () => {
    await page.addInitScript(interceptDialer);
    await page.goto(consoleUrl);
    await page.getByLabel('Mobile number').fill(AGENT_PHONE);
    await getButton(page, 'Send code').click();
    await expect(page.getByLabel('6-digit code')).toBeVisible();
    await page.getByLabel('6-digit code').fill(getNewestCode());
    await expect(page.getByText('No open incidents')).toBeVisible();
  });

  await test.step('a driver signs up, is granted a plan and crashes', async () => {
    await request.post(`${API_URL}/auth/codes`, { data: { phone: DRIVER_PHONE } });
    const session = await request.post(`${API_URL}/auth/sessions`, {
      data: { phone: DRIVER_PHONE, code: getNewestCode() },
    });
    await runOperatorCommand(
      'grant-plan',
      `--phone=${DRIVER_PHONE}`,
      '--plan=individual',
      '--until=2099-12-31',
    );
    await request.put(`${API_URL}/incidents/${randomUUID()}`, {
      headers: { Authorization: `Bearer ${(await session.json()).token}` },
      data: buildCrashUpload({ countdownRemainingMs: 0 }),
      failOnStatusCode: true,
    });
  });

  await test.step('the agent calls, dispatches and closes', async () => {
    await getQueueRow(page, 'Crash').click();
    await getButton(page, 'Call user').click();
    await expect.poll(() => page.evaluate('window.dialedUrl')).toBe('tel:+27835550401');
    await getButton(page, 'Mark confirmed').click();
    await dispatchProvider(page);
    await closeIncident(page);
  });

  await test.step('a server started on a backup shows the closed incident', async () => {
    await runOperatorCommand('backup', `--output=${testInfo.outputPath('backup')}`);
    await restartServer(testInfo.outputPath('backup'));
    await page.reload();
    await expect(page.getByText(/^Ended at/)).toBeVisible();
  });
});
