import { expect } from '@playwright/test';

import { getButton, listSms, runSimulatorControls, simulateCrash } from './support/actions';
import { test } from './support/fixtures';

const COORDINATES = /-2[56]\.\d{5}, 28\.\d{5}/;

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

function readSimulatorState(page) {
  return page.evaluate(() => JSON.parse(sessionStorage.getItem('simulator')).state);
}

async function listOwnIncidents(page, server) {
  const token = await page.evaluate(() => sessionStorage.getItem('sessionToken'));
  const headers = { Authorization: `Bearer ${token}` };
  return (await fetch(`${server.url}/me/incidents`, { headers })).json();
}

test.describe('acceptance 2. Permissions granted, subscribed', () => {
  test('driving a simulated route at 40 km/h for 60 s starts a trip and Home shows Driving', async ({
    openApp,
  }) => {
    const driver = await openApp('Driver');
    await runSimulatorControls(driver, 'Drive at 40 km/h, no motion signal', 'Skip 1 min');
    await expect(getHeading(driver, 'Driving')).toBeVisible();
  });

  test('holding below 5 km/h for 5 min ends it and GPS stops', async ({ openApp }) => {
    const driver = await openApp('Driver');
    await runSimulatorControls(driver, 'Drive', 'Skip 1 min');
    await expect(getHeading(driver, 'Driving')).toBeVisible();
    await runSimulatorControls(driver, 'Stop', 'Skip 5 min');
    await expect(getHeading(driver, 'Idle')).toBeVisible();
    expect((await readSimulatorState(driver)).sensorMode).toBe('idle');
  });
});

test.describe('acceptance 3. Active trip', () => {
  test('a simulated 5 g impact followed by a stop shows the 30 s countdown', async ({
    openApp,
  }) => {
    const driver = await openApp('Driver');
    await simulateCrash(driver);
    await expect(driver.getByRole('timer')).toHaveText(/^(30|2\d)seconds$/);
  });

  test(`tapping "I'm OK" sets the incident to falseAlarm`, async ({ openApp, server }) => {
    const driver = await openApp('Driver');
    await simulateCrash(driver);
    await getButton(driver, "I'm OK").click();
    await expect
      .poll(async () => (await listOwnIncidents(driver, server))[0]?.status)
      .toBe('falseAlarm');
  });
});

test.describe('acceptance 7. Airplane mode', () => {
  test('triggering a crash queues the incident. After 30 s the fallback SMS is attempted and the call button is shown', async ({
    openApp,
    server,
  }) => {
    const driver = await openApp('Driver');
    await runSimulatorControls(driver, 'Airplane mode');
    await simulateCrash(driver);
    await runSimulatorControls(driver, 'Skip 30 s');
    await expect(driver.getByText('Your alert is saved.')).toBeVisible();
    await runSimulatorControls(driver, 'Skip 30 s');
    await expect(getButton(driver, 'Call emergency services')).toBeVisible();
    await expect.poll(async () => (await listSms(server)).at(-1).body).toMatch(/^SIYEZA CRASH at/);
  });
});

test.describe('acceptance 8. Location set to "while using"', () => {
  test('Home shows the red banner and crash detection does not start', async ({ openApp }) => {
    const driver = await openApp('Driver');
    await runSimulatorControls(driver, 'Location while using', 'Drive', 'Skip 1 min');
    await expect(driver.getByText('Allow location all the time')).toHaveCSS(
      'color',
      'rgb(200, 30, 30)',
    );
    expect((await readSimulatorState(driver)).sensorMode).toBe('off');
  });
});

test("a crash in airplane mode reaches the agent's queue by SMS", async ({ openApp }) => {
  const agent = await openApp('Agent');
  const driver = await openApp('Driver');
  await runSimulatorControls(driver, 'Airplane mode');
  await simulateCrash(driver);
  await runSimulatorControls(driver, 'Skip 1 min');
  await expect(agent.getByText(COORDINATES)).toBeVisible();
});

test('the countdown resumes after an app restart', async ({ openApp }) => {
  const driver = await openApp('Driver');
  await simulateCrash(driver);
  await driver.reload();
  await expect(getHeading(driver, 'Were you in a crash?')).toBeVisible();
});
