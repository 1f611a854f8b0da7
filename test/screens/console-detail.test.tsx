import { buildIncident, INCIDENT_ID } from '@test/support/builders';
import { OTHER_ASSIGNMENT, OWN_ASSIGNMENT, PROVIDER } from '@test/support/console-fixtures';
import { advanceScreenTime, fillField, pressButton } from '@test/support/render-app';
import { renderIncidentDetail } from '@test/support/render-console';
import { buildProblem } from '@test/support/stub-server';
import { fireEvent, screen } from '@testing-library/react-native';

import { queryKeys } from '@/api/query-keys';

const MEDICAL_ID_ROUTE = 'GET /incidents/{id}/medical-id';
const CLOSED = { status: 'closed', outcome: 'noAnswer', closedAt: '2027-01-08T12:00:00Z' };

describe('facts', () => {
  it('shows when the crash happened and when it arrived', async () => {
    await renderIncidentDetail({ occurredAt: '2027-01-07T21:15:10Z' });
    expect(
      screen.getByText(/Crash at 23:15:10, 7 January 2027 · Received at 14:00:00/),
    ).toBeOnTheScreen();
  });

  it('marks an incident that was received by SMS', async () => {
    await renderIncidentDetail({ receivedBySms: true });
    expect(screen.getByText('Received by SMS')).toBeOnTheScreen();
  });

  it('shows a late "I\'m OK" and still asks for a call', async () => {
    const { changeIncident } = await renderIncidentDetail();
    await changeIncident({ userResponse: 'ok' });
    expect(screen.getByText(/Thandi Mokoena tapped “I'm OK”/)).toBeOnTheScreen();
    expect(screen.getByText(/Call Thandi Mokoena now/)).toBeOnTheScreen();
  });

  it('tells the agent to ask for the location when there is none', async () => {
    await renderIncidentDetail({ lat: null, lng: null });
    expect(screen.getByText(/Ask where they are/)).toBeOnTheScreen();
  });

  it.each([
    ['shows the map inside', { lat: -25.99471, lng: 28.12634 }, 1],
    ['shows no map outside', { lat: 51.50735, lng: -0.12776 }, 0],
  ])('%s the map area', async (_description, coordinates, expectedCount) => {
    await renderIncidentDetail(coordinates);
    expect(screen.queryAllByRole('button', { name: 'Zoom in' })).toHaveLength(expectedCount);
  });

  it('shows the outcome of a closed incident', async () => {
    await renderIncidentDetail(CLOSED);
    expect(screen.getByText(/Outcome: Did not answer two calls/)).toBeOnTheScreen();
  });
});

describe('address', () => {
  it("shows the agent's entry once it is saved", async () => {
    const routes = {
      'PUT /incidents/{id}/address': ({ body }) => buildIncident({ ...OWN_ASSIGNMENT, ...body }),
    };
    await renderIncidentDetail({}, { routes });
    await pressButton('Enter address');
    await fillField('Address or landmark', 'N1 north');
    await pressButton('Save address');
    expect(screen.getByText('N1 north')).toBeOnTheScreen();
  });

  it("cannot be entered for another agent's incident", async () => {
    await renderIncidentDetail(OTHER_ASSIGNMENT);
    expect(screen.queryByRole('button', { name: 'Enter address' })).toBeNull();
  });
});

describe('medical ID', () => {
  it('is read once for the card and the handover summary', async () => {
    const { server, changeIncident } = await renderIncidentDetail();
    await changeIncident({ status: 'dispatched', providerName: PROVIDER.name });
    expect(screen.getByText('Penicillin, Latex')).toBeOnTheScreen();
    expect(server.listRequests(MEDICAL_ID_ROUTE)).toHaveLength(1);
  });

  it.each([
    ["another agent's incident", OTHER_ASSIGNMENT],
    ['an incident with no plan', { planId: null }],
  ])('is not requested for %s', async (_description, fields) => {
    const { server } = await renderIncidentDetail(fields);
    expect(server.listRequests(MEDICAL_ID_ROUTE)).toEqual([]);
  });

  it.each([
    ['closed', CLOSED],
    ['taken over', OTHER_ASSIGNMENT],
  ])('leaves the cache when the incident is %s', async (_description, changes) => {
    const { services, changeIncident } = await renderIncidentDetail();
    const queryKey = queryKeys.incidentMedicalId(INCIDENT_ID);
    expect(services.queryClient.getQueryData(queryKey)).toBeDefined();
    await changeIncident(changes);
    await advanceScreenTime();
    expect(services.queryClient.getQueryData(queryKey)).toBeUndefined();
  });

  it("dials a contact's number", async () => {
    const { getDevice } = await renderIncidentDetail();
    await pressButton('Call Sipho Mokoena');
    expect(getDevice().dialedNumbers).toEqual(['+27825550102']);
  });

  it.each(['Guidance only', '112', '10177'])('is replaced by %s with no plan', async (text) => {
    await renderIncidentDetail({ planId: null });
    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it("disables a blocked action and gives the server's reason", async () => {
    const blockedActions = [{ action: 'close', reason: 'dispatchRequired' }];
    await renderIncidentDetail({ blockedActions });
    expect(screen.getByRole('button', { name: 'Close' })).toBeDisabled();
    expect(screen.getByText('Dispatch first')).toBeOnTheScreen();
  });

  it('shows why an action failed', async () => {
    const routes = { 'POST /incidents/{id}/actions': () => buildProblem(403, 'notAssignee') };
    await renderIncidentDetail({}, { routes });
    await pressButton('Call user');
    expect(screen.getByText('This incident is no longer assigned to you.')).toBeOnTheScreen();
  });

  it('records an answer on the phone line', async () => {
    const { listActionBodies } = await renderIncidentDetail({ allowedActions: ['markAnswered'] });
    await pressButton('User is on the line');
    expect(listActionBodies()).toEqual([{ action: 'markAnswered' }]);
  });

  it('marks a false alarm only after a confirmation', async () => {
    const { listActionBodies } = await renderIncidentDetail();
    await pressButton('Mark false alarm');
    expect(listActionBodies()).toEqual([]);
    await pressButton('They said no help is needed');
    expect(listActionBodies()).toEqual([{ action: 'markFalseAlarm' }]);
  });

  it('tells the agent to cancel the provider of a false alarm', async () => {
    await renderIncidentDetail({ status: 'dispatched', providerName: PROVIDER.name });
    await pressButton('Mark false alarm');
    expect(screen.getByText(/Phone them to cancel/)).toBeOnTheScreen();
  });

  it('requires a reason to close without a dispatch', async () => {
    await renderIncidentDetail({ allowedActions: ['closeWithoutDispatch'] });
    await pressButton('Close with a reason');
    await fillField('Reason', '  ');
    await pressButton('Close incident');
    expect(screen.getByText('Say why no help was dispatched.')).toBeOnTheScreen();
  });
});

describe('dispatch', () => {
  it('requires a provider', async () => {
    await renderIncidentDetail();
    await pressButton('Dispatch');
    await pressButton('Dispatch now');
    expect(screen.getByText('Choose a provider.')).toBeOnTheScreen();
  });

  it('sends only the provider and the typed notes', async () => {
    const { listActionBodies } = await renderIncidentDetail();
    await pressButton('Dispatch');
    fireEvent.press(screen.getByRole('radio', { name: /Highveld/ }));
    await fillField('Notes for the responders', ' Two vehicles ');
    await pressButton('Dispatch now');
    expect(listActionBodies()).toEqual([
      { action: 'dispatch', providerId: PROVIDER.id, notes: 'Two vehicles' },
    ]);
  });

  it('keeps the notes when the sheet is dismissed', async () => {
    await renderIncidentDetail();
    await pressButton('Dispatch');
    await fillField('Notes for the responders', 'Two vehicles');
    await pressButton('Dismiss');
    await pressButton('Dispatch');
    expect(screen.getByDisplayValue('Two vehicles')).toBeOnTheScreen();
  });
});
