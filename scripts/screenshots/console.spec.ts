import { randomUUID } from 'node:crypto';

import { getButton, runSimulatorControls } from '@test/e2e/support/actions';
import {
  buildCrashUpload,
  closeIncident,
  createIncidentUploader,
  dispatchProvider,
  getQueueRow,
  recordUnansweredCall,
} from '@test/e2e/support/console';
import { CONSOLE_VIEWPORT, PHONE_VIEWPORT, test } from '@test/e2e/support/fixtures';

import { captureScreen } from './capture-screen';

test('console: an unanswered crash', async ({ openApp, server }) => {
  const agent = await openApp('Agent');
  await runSimulatorControls(agent, 'Phone line only');
  await captureScreen(agent, 'console-empty');

  const uploadAsDriver = await createIncidentUploader(server, 'Driver');
  const uploadWithoutPlan = await createIncidentUploader(server, 'Driver with no plan');
  await uploadAsDriver(buildCrashUpload());
  await uploadWithoutPlan({ type: 'button' });
  await uploadWithoutPlan({ type: 'button', lat: -33.91802, lng: 18.42331 });
  await captureScreen(agent, 'console-queue');

  await getQueueRow(agent, 'Crash').getByText('Overdue').waitFor({ timeout: 70_000 });
  await getQueueRow(agent, 'Crash').click();
  await getButton(agent, 'Enter address').click();
  await agent.getByLabel('Address or landmark').fill('N1 northbound, before the New Road off-ramp');
  await getButton(agent, 'Save address').click();
  await recordUnansweredCall(agent);
  await recordUnansweredCall(agent);
  await captureScreen(agent, 'console-no-answer');
  await agent.setViewportSize(PHONE_VIEWPORT);
  await captureScreen(agent, 'console-no-answer');
  await agent.setViewportSize(CONSOLE_VIEWPORT);

  await getButton(agent, 'Dispatch').click();
  await captureScreen(agent, 'console-dispatch');
  await getButton(agent, 'Dismiss').click();
  await dispatchProvider(agent);
  await captureScreen(agent, 'console-handover');
  await closeIncident(agent);
  await getButton(agent, 'Open medical ID').click();
  await captureScreen(agent, 'console-closed');
  await runSimulatorControls(agent, 'Airplane mode');
  await captureScreen(agent, 'console-offline');
});

test("console: another agent's incident with a late response", async ({ openApp, server }) => {
  const agent = await openApp('Agent');
  const secondAgent = await openApp('Second agent');
  const uploadIncident = await createIncidentUploader(server, 'Driver');
  const upload = buildCrashUpload({ id: randomUUID() });
  await uploadIncident(upload);
  await getQueueRow(secondAgent, 'Crash').click();
  await agent.getByText('With Yusuf Adams').click();
  await captureScreen(agent, 'console-other-agent');
  await getButton(agent, 'Take over').click();
  await captureScreen(agent, 'console-take-over');
  await getButton(agent, 'Take over incident').click();
  await uploadIncident({ ...upload, userResponse: 'ok' });
  await captureScreen(agent, 'console-late-ok');
});
