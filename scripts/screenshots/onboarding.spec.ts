import { expect } from '@playwright/test';
import { getButton, runSimulatorControls, signInWithCode } from '@test/e2e/support/actions';
import { test } from '@test/e2e/support/fixtures';
import { NEW_PHONE, PERMISSION_STEPS, waitForPermissionStep } from '@test/e2e/support/onboarding';

import { captureScreen } from './capture-screen';

test('Welcome and sign-in', async ({ openApp }) => {
  const driver = await openApp();
  await expect(getButton(driver, 'Get started')).toBeVisible();
  await captureScreen(driver, 'welcome');
  await getButton(driver, 'Get started').click();
  await captureScreen(driver, 'sign-in');
  await driver.getByLabel('Mobile number').fill(NEW_PHONE);
  await runSimulatorControls(driver, 'Airplane mode');
  await getButton(driver, 'Send code').click();
  await captureScreen(driver, 'sign-in-offline');
  await runSimulatorControls(driver, 'Online');
  await getButton(driver, 'Try again').click();
  await driver.getByLabel('6-digit code').fill('481');
  await captureScreen(driver, 'sign-in-code');
  await getButton(driver, 'Sign in').click();
  await captureScreen(driver, 'sign-in-code-incomplete');
});

test('Onboarding: name', async ({ openApp, server }) => {
  const driver = await openApp();
  await signInWithCode(driver, server, NEW_PHONE);
  await expect(driver.getByLabel('Full name')).toBeVisible();
  await captureScreen(driver, 'onboarding-name');
  await driver.getByLabel('Full name').fill('Anele Dube');
  await runSimulatorControls(driver, 'Airplane mode');
  await getButton(driver, 'Continue').click();
  await captureScreen(driver, 'onboarding-name-offline');
  await runSimulatorControls(driver, 'Online');
  await getButton(driver, 'Try again').click();

  await waitForPermissionStep(driver, 'location');
  await captureScreen(driver, 'onboarding-location-granted');
});

test('Onboarding: permissions and Medical ID', async ({ openApp, server }) => {
  const driver = await openApp();
  await runSimulatorControls(driver, 'New install', 'Refuse');
  await signInWithCode(driver, server, NEW_PHONE);
  await driver.getByLabel('Full name').fill('Anele Dube');
  await getButton(driver, 'Continue').click();
  for (const stepName of PERMISSION_STEPS) {
    await waitForPermissionStep(driver, stepName);
    await captureScreen(driver, `onboarding-${stepName}`);
    await getButton(driver, 'Continue').click();
    await captureScreen(driver, `onboarding-${stepName}-blocked`);
    await getButton(driver, 'Not now').click();
  }

  await captureScreen(driver, 'onboarding-medical-id');
  await getButton(driver, 'Add my details').click();
  await captureScreen(driver, 'onboarding-medical-id-form');
  await driver.getByLabel('Allergies').fill('Penicillin');
  await getButton(driver, 'Save').click();
  await captureScreen(driver, 'onboarding-medical-id-consent');
  await getButton(driver, 'Agree and save').click();
  await expect(getButton(driver, 'Emergency')).toBeVisible();
});
