import { expect } from '@playwright/test';
import { getButton, runSimulatorControls } from '@test/e2e/support/actions';
import { test } from '@test/e2e/support/fixtures';
import { openMedicalIdTab } from '@test/e2e/support/onboarding';

import { captureScreen } from './capture-screen';

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate((element) => element.scrollIntoView());
}

test('Medical ID: preview and form', async ({ openApp }) => {
  const driver = await openApp('Driver');
  await openMedicalIdTab(driver);
  await expect(getButton(driver, 'Edit')).toBeVisible();
  await captureScreen(driver, 'medical-id');
  await getButton(driver, 'Edit').click();
  await captureScreen(driver, 'medical-id-form');
  await scrollToHeading(driver, 'Your health');
  await captureScreen(driver, 'medical-id-form-health');
  await scrollToHeading(driver, 'Emergency contacts');
  await captureScreen(driver, 'medical-id-form-contacts');

  await driver.getByLabel('ID number').fill('880315012308');
  await getButton(driver, 'Save').click();
  await captureScreen(driver, 'medical-id-form-invalid');
  await getButton(driver, 'Back').click();
  await captureScreen(driver, 'medical-id-form-discard');
  await getButton(driver, 'Keep editing').click();

  await driver.getByLabel('ID number').fill('880315 0123 080');
  await driver.getByLabel('Full name').fill("Nomthandazo Zoë O'Reilly-Janse van Rensburg");
  await driver
    .getByLabel('Medications')
    .fill('Budesonide and formoterol 160/4,5 micrograms twice a day, Warfarin 2,5 mg');
  await getButton(driver, 'Add medication').click();
  await runSimulatorControls(driver, 'Airplane mode');
  await getButton(driver, 'Save').click();
  await captureScreen(driver, 'medical-id-form-offline');
  await runSimulatorControls(driver, 'Online');
  await getButton(driver, 'Save').click();
  await expect(getButton(driver, 'Edit')).toBeVisible();
  await captureScreen(driver, 'medical-id-long-text');
  await runSimulatorControls(driver, 'Lapse the plan');
  await captureScreen(driver, 'medical-id-no-plan');
});

test('Medical ID: no data', async ({ openApp }) => {
  const driver = await openApp('Driver with no plan');
  await openMedicalIdTab(driver);
  await expect(getButton(driver, 'Fill in your Medical ID')).toBeVisible();
  await captureScreen(driver, 'medical-id-empty');

  await runSimulatorControls(driver, 'Airplane mode');
  await driver.reload();
  await expect(getButton(driver, 'Try again')).toBeVisible();
  await captureScreen(driver, 'medical-id-offline');

  await driver.route('**/me/medical-id', (route) => route.fulfill({ status: 500, json: {} }));
  await runSimulatorControls(driver, 'Online');
  await expect(driver.getByText("We couldn't load this")).toBeVisible();
  await captureScreen(driver, 'medical-id-error');

  await driver.route('**/me/medical-id', () => undefined);
  await getButton(driver, 'Try again').click();
  await captureScreen(driver, 'medical-id-loading');
});
