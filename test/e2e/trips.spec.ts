import { expect } from '@playwright/test';

import { getButton } from './support/actions';
import { test } from './support/fixtures';
import { getTripRows, openTripsTab, simulateTrip } from './support/trips';

test('a simulated drive is listed, drawn and deleted', async ({ openApp }) => {
  const member = await openApp('Family member');
  await simulateTrip(member);
  await openTripsTab(member);
  await expect(getTripRows(member)).toHaveText(/7\.\d km · \d+ min$/);

  await getTripRows(member).click();
  await expect(member.getByRole('img', { name: /Map of the route/ })).toBeVisible();

  await getButton(member, 'Delete this trip').click();
  await getButton(member, 'Delete trip').click();
  await member.waitForURL('**/trips');
  await member.reload();
  await expect(member.getByText('No trips yet')).toBeVisible();
});
