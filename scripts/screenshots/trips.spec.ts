import { expect } from '@playwright/test';
import { getButton, runSimulatorControls } from '@test/e2e/support/actions';
import { test } from '@test/e2e/support/fixtures';
import { getTripRows, openTripsTab, simulateTrip } from '@test/e2e/support/trips';

import { captureScreen } from './capture-screen';

test('Trips: uploaded', async ({ openApp }) => {
  const driver = await openApp('Driver');
  await openTripsTab(driver);
  await captureScreen(driver, 'trips');
  await getTripRows(driver).first().click();
  await captureScreen(driver, 'trip');
  await getButton(driver, 'Back').click();
  await getTripRows(driver).first().hover();
  await driver.mouse.wheel(0, 600);
  await captureScreen(driver, 'trips-crash');
  await getTripRows(driver).filter({ hasText: 'Crash' }).click();
  await captureScreen(driver, 'trip-crash');
  await getButton(driver, 'Delete this trip').click();
  await captureScreen(driver, 'trip-delete');
});

test('Trips: empty and pending', async ({ openApp }) => {
  const member = await openApp('Family member');
  await openTripsTab(member);
  await captureScreen(member, 'trips-empty');
  await runSimulatorControls(member, 'Airplane mode');
  await member.reload();
  await expect(member.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await captureScreen(member, 'trips-offline');

  await simulateTrip(member);
  await getTripRows(member).click();
  await captureScreen(member, 'trip-pending');
  await getButton(member, 'Back').click();

  await runSimulatorControls(member, 'Drive', 'Skip 1 min', 'Crash', 'Skip 10 s');
  // Chromium reports an error if the alarm is stopped before its sound has loaded.
  await expect(member.getByRole('timer')).toHaveText(/^(2[0-6]|1\d)/);
  await getButton(member, "I'm OK").click();
  await getButton(member, 'Back').click();
  await runSimulatorControls(member, 'Skip 5 min');
  await expect(getTripRows(member)).toHaveCount(2);
  await captureScreen(member, 'trips-pending');
  await getTripRows(member).filter({ hasText: 'False alarm' }).click();
  await captureScreen(member, 'trip-false-alarm');
});
