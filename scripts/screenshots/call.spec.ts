import {
  getButton,
  holdEmergencyButton,
  runSimulatorControls,
  simulateCrash,
} from '@test/e2e/support/actions';
import { closeIncident, dispatchProvider, getQueueRow } from '@test/e2e/support/console';
import { test } from '@test/e2e/support/fixtures';

import { captureScreen } from './capture-screen';

test('an agent calls after a crash', async ({ openApp }) => {
  const agent = await openApp('Agent');
  const driver = await openApp('Driver');
  await simulateCrash(driver);
  await getButton(driver, 'Get help').click();
  await getQueueRow(agent, 'Crash').click();
  await runSimulatorControls(agent, 'Phone line only');
  await getButton(agent, 'Call user').click();
  await captureScreen(driver, 'incident-calling');
  await captureScreen(agent, 'console-phone-line');

  await runSimulatorControls(agent, 'Calls work');
  await getButton(agent, 'Call user').click();
  await getButton(driver, 'Answer').waitFor();
  await captureScreen(driver, 'call-incoming');
  await getButton(driver, 'Answer').click();
  await captureScreen(driver, 'call-connected');

  await getButton(agent, 'Mark confirmed').click();
  await dispatchProvider(agent);
  await getButton(driver, 'Alert status').click();
  await captureScreen(driver, 'incident-dispatched');
  await getButton(agent, 'End call').click();
  await closeIncident(agent);
  await getButton(driver, 'Return to call').waitFor({ state: 'hidden' });
  await captureScreen(driver, 'incident-closed');
});

test('Emergency button with no plan and no location', async ({ openApp }) => {
  const agent = await openApp('Agent');
  const driver = await openApp('Driver with no plan');
  await runSimulatorControls(driver, 'Location denied');
  await holdEmergencyButton(driver);
  await getButton(agent, 'Answer').waitFor();
  await captureScreen(agent, 'console-ringing');
  await getButton(agent, 'Answer').click();
  await getButton(agent, 'Mark confirmed').click();
  await captureScreen(agent, 'console-guidance-only');
  await getButton(agent, 'Close with a reason').click();
  await captureScreen(agent, 'console-close-reason');
});

test('Emergency button with no agent', async ({ openApp }) => {
  const driver = await openApp('Driver');
  await holdEmergencyButton(driver);
  await captureScreen(driver, 'call-outgoing');
  await getButton(driver, /Call our emergency centre/).waitFor();
  await captureScreen(driver, 'incident-phone-line');
});
