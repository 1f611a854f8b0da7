import { expect } from '@playwright/test';

import { getButton } from './support/actions';
import { test } from './support/fixtures';
import { confirmAccountDeletion, openAccountDeletion } from './support/settings';

test("the member's Home reports that the owner's deletion ended the entitlement", async ({
  openApp,
}) => {
  const member = await openApp('Family member');
  await expect(member.getByText('Family plan is active')).toBeVisible();

  const owner = await openApp('Driver');
  await openAccountDeletion(owner);
  await confirmAccountDeletion(owner);
  await expect(owner.getByText('Your account is deleted')).toBeVisible();

  await expect(getButton(member, /You're no longer on a family plan/)).toBeVisible();
});
