import { expect } from '@playwright/test';

import { getButton, signInWithCode } from './actions';

export const NEW_PHONE = '083 555 0199';
export const PERMISSION_STEPS = ['location', 'motion', 'notifications', 'sms', 'battery'];

/** Waits for that step of a new account's onboarding. The name is step 1. */
export function waitForPermissionStep(page, stepName) {
  const name = `Step ${PERMISSION_STEPS.indexOf(stepName) + 2} of 7`;
  return expect(page.getByRole('progressbar', { name })).toBeVisible();
}

/** Creates an account, allows every permission, skips the Medical ID and ends on Home. */
export async function signUp(page, server, fullName) {
  await signInWithCode(page, server, NEW_PHONE);
  await page.getByLabel('Full name').fill(fullName);
  await getButton(page, 'Continue').click();
  for (const stepName of PERMISSION_STEPS) {
    await waitForPermissionStep(page, stepName);
    await getButton(page, 'Continue').click();
  }
  await expect(getButton(page, 'Add my details')).toBeVisible();
  await getButton(page, 'Not now').click();
  await expect(getButton(page, 'Emergency')).toBeVisible();
}

export function openMedicalIdTab(page) {
  return page.getByRole('tab', { name: 'Medical ID' }).click();
}
