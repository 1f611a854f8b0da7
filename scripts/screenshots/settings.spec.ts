import { expect } from '@playwright/test';
import { getButton, holdEmergencyButton, runSimulatorControls } from '@test/e2e/support/actions';
import { test } from '@test/e2e/support/fixtures';
import { confirmAccountDeletion, openAccountDeletion } from '@test/e2e/support/settings';

import { captureScreen } from './capture-screen';

test('Settings', async ({ openApp }) => {
  const driver = await openApp('Driver');
  await getButton(driver, 'Settings').click();
  await captureScreen(driver, 'settings');
  await driver.getByRole('switch', { name: 'Pause detection' }).check();
  await captureScreen(driver, 'settings-paused');
  await getButton(driver, /Sensitivity/).click();
  await captureScreen(driver, 'settings-sensitivity');
  await getButton(driver, 'Dismiss').click();
  await getButton(driver, /Appearance/).click();
  await captureScreen(driver, 'settings-appearance');
  await getButton(driver, 'Dismiss').click();
  await getButton(driver, /Licences/).click();
  await captureScreen(driver, 'licences');
  await getButton(driver, /OpenStreetMap/).click();
  await captureScreen(driver, 'licences-map');
  await getButton(driver, 'Dismiss').click();
  await getButton(driver, /^Inter/).click();
  await captureScreen(driver, 'licences-typeface');
});

test('Settings: account deletion', async ({ openApp }) => {
  const driver = await openApp('Driver');
  await openAccountDeletion(driver);
  await captureScreen(driver, 'delete-account');
  await runSimulatorControls(driver, 'Airplane mode');
  await confirmAccountDeletion(driver);
  await captureScreen(driver, 'delete-account-offline');
  await getButton(driver, 'Keep my account').click();
  await runSimulatorControls(driver, 'Online');
  await confirmAccountDeletion(driver);
  await expect(driver.getByText('Your account is deleted')).toBeVisible();
  await captureScreen(driver, 'delete-account-done');
});

test('Settings: unsent incident', async ({ openApp }) => {
  const driver = await openApp('Driver');
  await runSimulatorControls(driver, 'Airplane mode');
  await holdEmergencyButton(driver);
  await driver.goBack();
  await openAccountDeletion(driver);
  await captureScreen(driver, 'delete-account-blocked');
  await driver.goBack();
  await getButton(driver, 'Sign out').click();
  await captureScreen(driver, 'sign-out-unsent-alert');
});
