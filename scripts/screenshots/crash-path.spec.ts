import { getButton, runSimulatorControls, simulateCrash } from '@test/e2e/support/actions';
import { test } from '@test/e2e/support/fixtures';

import { captureScreen } from './capture-screen';

test('crash with a data connection', async ({ openApp }) => {
  const driver = await openApp('Driver');
  await simulateCrash(driver);
  await captureScreen(driver, 'crash-alert');
  await getButton(driver, 'Get help').click();
  await captureScreen(driver, 'incident-received');
  await getButton(driver, /Add an address/).click();
  await captureScreen(driver, 'incident-address');
});

test('crash in airplane mode', async ({ openApp }) => {
  const driver = await openApp('Driver');
  await runSimulatorControls(driver, 'Airplane mode');
  await simulateCrash(driver);
  await runSimulatorControls(driver, 'Skip 30 s');
  await captureScreen(driver, 'incident-retrying');
  await runSimulatorControls(driver, 'Skip 30 s');
  await captureScreen(driver, 'incident-sms-sent');
  await getButton(driver, 'Back').click();
  await captureScreen(driver, 'home-open-incident');
});

test('cancellation in airplane mode', async ({ openApp }) => {
  const driver = await openApp('Driver');
  await simulateCrash(driver);
  await runSimulatorControls(driver, 'Airplane mode');
  await getButton(driver, "I'm OK").click();
  await captureScreen(driver, 'incident-cancel-undelivered');
});
