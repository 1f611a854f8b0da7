import { expect } from '@playwright/test';

import { getButton, runSimulatorControls } from './support/actions';
import { test } from './support/fixtures';
import { openMedicalIdTab, signUp } from './support/onboarding';

test.describe('acceptance 1. New account, no data', () => {
  test('after sign-up, Trips shows "No trips yet" and Medical ID shows empty fields with a prompt to fill them', async ({
    openApp,
    server,
  }) => {
    const driver = await openApp();
    await runSimulatorControls(driver, 'New install');
    await signUp(driver, server, 'Anele Dube');

    await openMedicalIdTab(driver);
    await expect(driver.getByText('Not provided', { exact: true })).toHaveCount(5);
    await expect(getButton(driver, 'Fill in your Medical ID')).toBeVisible();

    await driver.getByRole('tab', { name: 'Trips' }).click();
    await expect(driver.getByRole('heading', { name: 'No trips yet' })).toBeVisible();
  });
});

test.describe('acceptance 10. Medical ID form', () => {
  test('entering a 12-digit ID number blocks saving and shows an inline error', async ({
    openApp,
  }) => {
    const driver = await openApp('Driver');
    await openMedicalIdTab(driver);
    await getButton(driver, 'Edit').click();
    await driver.getByLabel('ID number').fill('900101500908');
    await getButton(driver, 'Save').click();
    await expect(driver.getByRole('alert')).toHaveText(/An ID number has 13 digits/);

    await driver.reload();
    await expect(driver.getByLabel('ID number')).toHaveValue('880315 0123 080');
  });
});
