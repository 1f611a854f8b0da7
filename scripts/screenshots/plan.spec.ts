import { expect } from '@playwright/test';
import { getButton, runSimulatorControls } from '@test/e2e/support/actions';
import { openPlanTab, sendInvites, submitInvite } from '@test/e2e/support/family';
import { test } from '@test/e2e/support/fixtures';
import { buildFamily, buildInvite } from '@test/support/plans';

import { captureScreen } from './capture-screen';

async function buyFamilyPlan(page, paymentControl) {
  await runSimulatorControls(page, paymentControl);
  await getButton(page, 'Get the Family plan').click();
  await getButton(page, 'Pay R129 a month').click();
}

test('Plan: purchase', async ({ openApp }) => {
  const driver = await openApp('Driver with no plan');
  await openPlanTab(driver);
  await captureScreen(driver, 'plan-none');
  await buyFamilyPlan(driver, 'Payment fails');
  await captureScreen(driver, 'plan-purchase-failed');
  await getButton(driver, 'Cancel').click();
  await buyFamilyPlan(driver, 'Payment unavailable');
  await captureScreen(driver, 'plan-purchase-unavailable');
  await getButton(driver, 'Cancel').click();
  await getButton(driver, 'Restore a purchase').click();
  await captureScreen(driver, 'plan-nothing-to-restore');
  await getButton(driver, 'Close').click();
  await buyFamilyPlan(driver, 'Payment is slow');
  await expect(driver.getByText(/taking longer than usual/)).toBeVisible();
  await captureScreen(driver, 'plan-purchase-slow');
  await expect(driver.getByText('No family members yet')).toBeVisible();
  await captureScreen(driver, 'plan-family-empty');
});

test('Plan: owner and invitee', async ({ openApp }) => {
  const owner = await openApp('Driver');
  await openPlanTab(owner);
  await captureScreen(owner, 'plan-owner');
  await getButton(owner, 'Get the Individual plan').click();
  await captureScreen(owner, 'plan-change');
  await getButton(owner, 'Cancel').click();
  await sendInvites(owner, '082 555 0105', '084 555 0111', '084 555 0112');
  await submitInvite(owner, '084 555 0113');
  await captureScreen(owner, 'plan-invite-limit');
  await getButton(owner, 'Dismiss').click();

  const invitee = await openApp('Driver with no plan');
  await openPlanTab(invitee);
  await captureScreen(invitee, 'plan-invite-received');
  await getButton(invitee, 'Decline').click();

  await runSimulatorControls(owner, 'Lapse the plan');
  await captureScreen(owner, 'plan-lapsed');
});

test('Plan: member', async ({ openApp }) => {
  const member = await openApp('Family member');
  await runSimulatorControls(member, 'Airplane mode');
  await member.getByRole('tab', { name: 'Plan' }).click();
  await captureScreen(member, 'plan-offline');
  await runSimulatorControls(member, 'Online');
  await expect(getButton(member, 'Leave this family plan')).toBeVisible();
  await captureScreen(member, 'plan-member');
  await getButton(member, 'Leave this family plan').click();
  await captureScreen(member, 'plan-leave');
});

test('Plan: long name', async ({ openApp }) => {
  const owner = await openApp('Driver');
  const memberName = 'Nomathamsanqa Élodie van der Westhuizen-Mahlangu';
  const sentInvites = [buildInvite({ status: 'accepted', memberName })];
  await owner.route('**/family', (route) => route.fulfill({ json: buildFamily({ sentInvites }) }));
  await owner.reload();
  await openPlanTab(owner);
  await captureScreen(owner, 'plan-long-name');
});

test('Plan: loading and error', async ({ openApp }) => {
  const driver = await openApp('Driver');
  const interceptedRoute = new Promise((resolve) => void driver.route('**/plans', resolve));
  await driver.getByRole('tab', { name: 'Plan' }).click();
  await captureScreen(driver, 'plan-loading');
  await (await interceptedRoute).fulfill({ status: 500, json: { code: 'internalError' } });
  await captureScreen(driver, 'plan-error');
});
