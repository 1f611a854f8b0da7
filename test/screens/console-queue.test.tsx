import { randomUUID } from 'node:crypto';

import { buildIncident } from '@test/support/builders';
import { OTHER_ASSIGNMENT } from '@test/support/console-fixtures';
import { advanceScreenTime, pressButton } from '@test/support/render-app';
import { renderConsole, renderIncidentDetail } from '@test/support/render-console';
import { buildProblem, hangRequest } from '@test/support/stub-server';
import { act, screen } from '@testing-library/react-native';

const ASSIGNMENT_ROUTE = 'POST /incidents/{id}/assignment';

describe('queue', () => {
  it('shows the type, elapsed time, user, location, assignee and number', async () => {
    await renderConsole(OTHER_ASSIGNMENT);
    expect(screen.getByRole('button', { name: /Thandi/ })).toHaveTextContent(
      /Crash.*0:00.*Thandi Mokoena.*-25.99471, 28.12634.*With Yusuf Adams.*082 555 0101/,
    );
  });

  it('marks an incident overdue after 60 s with no call', async () => {
    await renderConsole();
    await advanceScreenTime(61_000);
    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  });

  it("measures the elapsed time on the server's clock", async () => {
    await renderConsole({}, { adapters: { clock: { now: () => Date.now() + 600_000 } } });
    expect(screen.getByText('0:00')).toBeOnTheScreen();
  });

  it('mounts only a window of 500 rows', async () => {
    const queue = Array.from({ length: 500 }, () => buildIncident({ id: randomUUID() }));
    await renderConsole({}, { routes: { 'GET /incidents': queue } });
    expect(screen.getAllByText('Thandi Mokoena').length).toBeLessThan(50);
  });

  it('says that the connection is lost', async () => {
    const { setDevice } = await renderConsole();
    await act(() => setDevice({ isOnline: false }));
    expect(screen.getByText(/Connection lost/)).toBeOnTheScreen();
  });
});

describe('sound', () => {
  it('plays once for a new incident, and not for its later changes', async () => {
    const app = await renderConsole({}, { routes: { 'GET /incidents': [] } });
    await app.changeIncident({});
    await app.changeIncident({ address: 'N1 north' });
    expect(app.adapters.soundPlayer.playSound.mock.calls).toEqual([['newIncident']]);
  });

  it('plays for an incident that arrived while disconnected', async () => {
    const app = await renderConsole({}, { routes: { 'GET /incidents': [] } });
    await act(() => app.setDevice({ isOnline: false }));
    app.server.routes['GET /incidents'] = [buildIncident()];
    await act(() => app.setDevice({ isOnline: true }));
    await advanceScreenTime();
    expect(app.adapters.soundPlayer.playSound).toHaveBeenCalledWith('newIncident');
  });

  it('shows a warning while the browser blocks audio', async () => {
    const { adapters } = await renderConsole();
    adapters.soundPlayer.isBlocked.mockReturnValue(true);
    await advanceScreenTime(1000);
    expect(screen.getByRole('button', { name: 'Turn on sound' })).toBeOnTheScreen();
  });
});

describe('assignment', () => {
  it('assigns an unassigned incident when its row is pressed', async () => {
    await renderConsole();
    await pressButton(/Thandi/);
    expect(screen.getByRole('button', { name: 'Release' })).toBeOnTheScreen();
  });

  it('names the agent who won a simultaneous assignment', async () => {
    const routes = {
      [ASSIGNMENT_ROUTE]: () => buildProblem(409, 'assignedToAnotherAgent'),
      // The first read predates the other agent's assignment and is still in flight.
      'GET /incidents/{id}': jest
        .fn(() => buildIncident(OTHER_ASSIGNMENT))
        .mockImplementationOnce(hangRequest),
    };
    await renderConsole({}, { routes });
    await pressButton(/Thandi/);
    expect(screen.getByText('Yusuf Adams is handling this incident.')).toBeOnTheScreen();
  });

  it('does not reassign a released incident', async () => {
    await renderIncidentDetail();
    await pressButton('Release');
    await advanceScreenTime(5000);
    expect(screen.getByText('Nobody is handling this incident.')).toBeOnTheScreen();
  });

  it('takes over only after a confirmation', async () => {
    const { server } = await renderIncidentDetail(OTHER_ASSIGNMENT);
    await pressButton('Take over');
    expect(server.listRequests('POST /incidents/{id}/takeover')).toEqual([]);
    await pressButton('Take over incident');
    expect(screen.getByRole('button', { name: 'Release' })).toBeOnTheScreen();
  });
});
