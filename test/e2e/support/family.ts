import { expect } from '@playwright/test';

import { getButton } from './actions';

export async function openPlanTab(page) {
  await page.getByRole('tab', { name: 'Plan' }).click();
  await expect(getButton(page, 'Restore a purchase')).toBeVisible();
}

/** Submits the invite form on the Plan tab. */
export async function submitInvite(page, phone) {
  await getButton(page, 'Invite a family member').click();
  await page.getByLabel('Their mobile number').fill(phone);
  await getButton(page, 'Send invite').click();
}

/** Submits each invite and waits for the form to close. */
export async function sendInvites(page, ...phones) {
  for (const phone of phones) {
    await submitInvite(page, phone);
    await expect(page.getByRole('dialog')).toBeHidden();
  }
}
