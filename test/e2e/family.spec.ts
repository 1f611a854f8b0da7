import { expect } from '@playwright/test';

import { getButton } from './support/actions';
import { openPlanTab, sendInvites, submitInvite } from './support/family';
import { test } from './support/fixtures';

test.describe('acceptance 9. Family plan with 5 members', () => {
  test('inviting a 6th member is refused with the message "Family limit reached"', async ({
    openApp,
  }) => {
    const owner = await openApp('Driver');
    await openPlanTab(owner);
    await sendInvites(owner, '084 555 0111', '084 555 0112', '084 555 0113');
    await expect(owner.getByText('5 of 5')).toBeVisible();
    await submitInvite(owner, '084 555 0114');
    await expect(owner.getByText('Family limit reached', { exact: true })).toBeVisible();
  });
});

test('an invitee has the entitlement from acceptance until the owner removes them', async ({
  openApp,
}) => {
  const owner = await openApp('Driver');
  await openPlanTab(owner);
  await sendInvites(owner, '082 555 0105');

  const invitee = await openApp('Driver with no plan');
  await openPlanTab(invitee);
  await getButton(invitee, 'Accept').click();
  await invitee.getByRole('tab', { name: 'Home' }).click();
  await expect(invitee.getByText('Family plan is active')).toBeVisible();

  await getButton(owner, /Pieter van Wyk/).click();
  await getButton(owner, 'Remove member').click();
  await expect(getButton(invitee, /You're no longer on a family plan/)).toBeVisible();
});
