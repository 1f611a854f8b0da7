import { expect } from '@playwright/test';

import {
  getButton,
  holdEmergencyButton,
  runSimulatorControls,
  simulateCrash,
} from './support/actions';
import {
  buildCrashUpload,
  closeIncident,
  createIncidentUploader,
  dispatchProvider,
  getQueueRow,
  recordUnansweredCall,
} from './support/console';
import { PHONE_VIEWPORT, test } from './support/fixtures';

/** Opens a new crash as an agent who has no in-app calls, as in production. */
async function openCrashOnPhoneLine(openApp, server) {
  const uploadIncident = await createIncidentUploader(server, 'Driver');
  await uploadIncident(buildCrashUpload());
  const agent = await openApp('Agent');
  await runSimulatorControls(agent, 'Phone line only');
  await getQueueRow(agent, 'Crash').click();
  return agent;
}

test.describe('acceptance 4. Same setup, no tap', () => {
  test('after 30 s the incident appears in the agent queue with coordinates and the medical ID', async ({
    openApp,
  }) => {
    const agent = await openApp('Agent');
    const driver = await openApp('Driver');
    await simulateCrash(driver);
    await runSimulatorControls(driver, 'Skip 30 s');
    await expect(getQueueRow(agent, 'Crash')).toContainText(/-2[56]\.\d{5}, 28\.\d{5}/);
    await getQueueRow(agent, 'Crash').click();
    await expect(agent.getByText('Penicillin')).toBeVisible();
  });
});

test.describe('acceptance 5. Agent calls twice with no answer', () => {
  test('the status becomes noAnswer, and Dispatch is enabled and required before Close', async ({
    openApp,
    server,
  }) => {
    const agent = await openCrashOnPhoneLine(openApp, server);
    await recordUnansweredCall(agent);
    await expect(getButton(agent, 'Dispatch')).toBeDisabled();
    await recordUnansweredCall(agent);
    await expect(getQueueRow(agent, 'Crash')).toContainText('No answer');
    await expect(getButton(agent, 'Close')).toBeDisabled();
    await dispatchProvider(agent);
    await expect(getButton(agent, 'Close')).toBeEnabled();
  });
});

test.describe('acceptance 6. Home screen, no plan', () => {
  test('holding Emergency for 2 s connects a voice call to an agent, and the incident type is button', async ({
    openApp,
  }) => {
    const agent = await openApp('Agent');
    const driver = await openApp('Driver with no plan');
    await holdEmergencyButton(driver);
    await getButton(agent, 'Answer').click();
    await expect(driver.getByRole('alertdialog')).toContainText(/Naledi Dlamini.*Connected/);
    await expect(getQueueRow(agent, 'Button')).toContainText('Yours');
  });
});

test.describe('acceptance 12. Closed incident', () => {
  test('when the agent reopens the medical ID, access is denied', async ({ openApp, server }) => {
    const agent = await openCrashOnPhoneLine(openApp, server);
    await getButton(agent, 'Call user').click();
    await getButton(agent, 'Mark confirmed').click();
    await dispatchProvider(agent);
    await closeIncident(agent);
    await getButton(agent, 'Open medical ID').click();
    await expect(agent.getByText(/^Access denied/)).toBeVisible();
    await expect(agent.getByText('Penicillin')).toHaveCount(0);
  });
});

test('a crash goes through call, dispatch and close while a second agent watches', async ({
  openApp,
}) => {
  const agent = await openApp('Agent');
  const secondAgent = await openApp('Second agent');
  const driver = await openApp('Driver');
  await simulateCrash(driver);
  await getButton(driver, 'Get help').click();

  await getQueueRow(agent, 'Crash').click();
  await expect(getQueueRow(secondAgent, 'Crash')).toContainText('With Naledi Dlamini');
  await getQueueRow(secondAgent, 'Crash').click();

  await getButton(agent, 'Call user').click();
  await getButton(driver, 'Answer').click();
  await expect(secondAgent.getByText('Naledi Dlamini reached the user')).toBeVisible();

  await getButton(agent, 'Mark confirmed').click();
  await dispatchProvider(agent);
  await getButton(driver, 'Alert status').click();
  await expect(driver.getByRole('heading', { name: 'Help is on the way' })).toBeVisible();
  await expect(getButton(driver, 'Return to call')).toContainText('Connected');
  await expect(secondAgent.getByText('Penicillin')).toHaveCount(0);

  await getButton(agent, 'End call').click();
  await expect(getButton(driver, 'Return to call')).toBeHidden();
  await closeIncident(agent);
  await expect(driver.getByRole('heading', { name: 'This alert is closed' })).toBeVisible();
  await expect(secondAgent.getByText('No open incidents')).toBeVisible();
});

test('the stacked layout leads back to the queue after a reload', async ({ openApp, server }) => {
  const agent = await openCrashOnPhoneLine(openApp, server);
  await agent.setViewportSize(PHONE_VIEWPORT);
  await agent.waitForURL(/\/incidents\//);
  await agent.reload();
  await getButton(agent, 'Incident queue').click();
  await expect(getQueueRow(agent, 'Crash')).toBeVisible();
});
