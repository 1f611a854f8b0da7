import { buildCrashReport, INCIDENT_ID } from '@test/support/builders';
import { advanceScreenTime, pressButton, renderApp } from '@test/support/render-app';
import { buildProblem, hangRequest } from '@test/support/stub-server';
import { createTestApp } from '@test/support/test-app';
import {
  addPendingTrip,
  buildCrashTrip,
  buildPendingTrip,
  buildTrip,
  createTripRoutes,
} from '@test/support/trips';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AppProviders } from '@/components/common/app-providers';
import { IncidentMap } from '@/components/map/incident-map';
import { LastTripRow } from '@/components/trips/last-trip-row';

const TRIP_ROW = /07:11 – 07:42/;
const OFFLINE = { isOnline: false };

function renderTrips(trips, options) {
  return renderApp('/trips', { routes: createTripRoutes(trips), ...options });
}

async function renderPendingTrip() {
  const app = await renderTrips([], { device: OFFLINE });
  await act(async () => addPendingTrip(app));
  await advanceScreenTime();
  return app;
}

async function openTrip(trip = buildTrip()) {
  const app = await renderTrips([trip]);
  await pressButton(TRIP_ROW);
  return app;
}

async function deleteOpenTrip() {
  await pressButton('Delete this trip');
  await pressButton('Delete trip');
}

async function renderComponent(element, options) {
  const { services } = await createTestApp(options);
  render(<AppProviders services={services}>{element}</AppProviders>);
  await advanceScreenTime();
}

function layOutMap(name) {
  const layout = { width: 350, height: 256 };
  fireEvent(screen.getByRole('img', { name }), 'layout', { nativeEvent: { layout } });
}

describe('list', () => {
  it('shows "No trips yet" for a new account', async () => {
    await renderTrips([]);
    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
  });

  it('shows a trip with its distance and duration', async () => {
    await renderTrips([buildTrip()]);
    expect(screen.getByRole('button', { name: TRIP_ROW })).toHaveTextContent(/23\.4 km · 31 min/);
  });

  it('shows one heading for each day', async () => {
    await renderTrips([buildTrip(), buildTrip(), buildTrip({ startedAt: '2027-01-04T08:00Z' })]);
    expect(screen.getAllByText(/^(Today|Monday 4 January)$/)).toHaveLength(2);
  });

  it.each([
    ['closed', 'Crash'],
    ['falseAlarm', 'False alarm'],
  ])('marks a trip whose incident is %s with "%s"', async (status, label) => {
    await renderTrips([buildCrashTrip({ status })]);
    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('shows a spinner while it loads', async () => {
    await renderApp('/trips', { routes: { 'GET /trips': hangRequest } });
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('loads on a retry after a server error', async () => {
    const routes = { 'GET /trips': () => buildProblem(500, 'internalError') };
    const { server } = await renderApp('/trips', { routes });
    Object.assign(server.routes, createTripRoutes([buildTrip()]));
    await pressButton('Try again');
    expect(screen.getByText(TRIP_ROW)).toBeOnTheScreen();
  });

  it('shows the offline state instead of "No trips yet"', async () => {
    await renderTrips([], { device: OFFLINE });
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });
});

describe('paging', () => {
  const firstPage = { items: [buildTrip()], nextCursor: 'cursor' };
  const lastPage = { items: [buildTrip({ startedAt: '2027-01-04T08:00Z' })], nextCursor: null };

  async function renderPages(getLastPage) {
    const listTrips = ({ query }) => (query.cursor ? getLastPage() : firstPage);
    const app = await renderApp('/trips', { routes: { 'GET /trips': listTrips } });
    await advanceScreenTime(100);
    return app;
  }

  it('loads the next page at the end of the list', async () => {
    await renderPages(() => lastPage);
    expect(screen.getByText('Monday 4 January')).toBeOnTheScreen();
  });

  it('loads a failed page on a retry', async () => {
    const failure = buildProblem(500, 'internalError');
    await renderPages(jest.fn(() => lastPage).mockReturnValueOnce(failure));
    await pressButton(/Try again/);
    expect(screen.getByText('Monday 4 January')).toBeOnTheScreen();
  });

  it('does not request the older pages again on a refetch', async () => {
    const getLastPage = jest.fn(() => lastPage);
    const { services } = await renderPages(getLastPage);
    await act(() => services.queryClient.invalidateQueries());
    await advanceScreenTime(100);
    expect(getLastPage).toHaveBeenCalledTimes(1);
  });
});

describe('pending trip', () => {
  it('is listed while offline', async () => {
    await renderPendingTrip();
    expect(screen.getByRole('button', { name: TRIP_ROW })).toHaveTextContent(/Not uploaded yet/);
  });

  it('becomes one uploaded trip on reconnection', async () => {
    const app = await renderPendingTrip();
    await act(() => app.setDevice({ isOnline: true }));
    await advanceScreenTime();
    expect(screen.getByRole('button', { name: TRIP_ROW })).not.toHaveTextContent(/Not uploaded/);
  });

  it('stays listed when its upload overtakes the first load', async () => {
    const routes = createTripRoutes();
    const listTrips = jest.fn(routes['GET /trips']).mockImplementationOnce(hangRequest);
    const app = await renderApp('/trips', { routes: { ...routes, 'GET /trips': listTrips } });
    await act(async () => addPendingTrip(app));
    await advanceScreenTime();
    expect(screen.getByRole('button', { name: TRIP_ROW })).not.toHaveTextContent(/Not uploaded/);
  });

  it('takes a false alarm from the upload queue', async () => {
    const app = await renderTrips([], { device: OFFLINE });
    await act(async () => {
      const incidentId = app.services.phone.delivery.reportCrash(buildCrashReport());
      addPendingTrip(app, buildPendingTrip({ incidentId }));
    });
    await advanceScreenTime(1000);
    await pressButton("I'm OK");
    await pressButton('Back');
    expect(screen.getByText('False alarm')).toBeOnTheScreen();
  });

  it('can be deleted while offline', async () => {
    await renderPendingTrip();
    await pressButton(TRIP_ROW);
    await deleteOpenTrip();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it('shows the top speed', async () => {
    await openTrip();
    expect(screen.getByText('112 km/h')).toBeOnTheScreen();
  });

  it('draws the crash on a map with attribution', async () => {
    await openTrip(buildCrashTrip());
    layOutMap(/with a pin at the crash/);
    expect(screen.getByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
  });

  it('requests the whole route of a listed trip', async () => {
    const { server } = await openTrip();
    expect(server.listRequests('GET /trips/{id}')).toHaveLength(1);
  });

  it('explains a trip with no route', async () => {
    await openTrip(buildTrip({ route: [] }));
    expect(screen.getByText(/No route was recorded/)).toBeOnTheScreen();
  });

  it('loads a linked trip that is not in the list', async () => {
    const trip = buildTrip();
    await renderApp(`/trip/${trip.id}`, { routes: { 'GET /trips/{id}': trip } });
    expect(screen.getByText('8 January 2027')).toBeOnTheScreen();
  });

  it('explains a link to a deleted trip', async () => {
    await renderApp(`/trip/${buildTrip().id}`);
    expect(screen.getByText(/It may have been removed/)).toBeOnTheScreen();
  });

  it('starts a claim for the crash', async () => {
    await openTrip(buildCrashTrip());
    await pressButton('Start a claim');
    expect(screen).toHavePathnameWithParams(`/claims/new?incidentId=${INCIDENT_ID}`);
  });

  it('offers no claim for a false alarm', async () => {
    await openTrip(buildCrashTrip({ status: 'falseAlarm' }));
    expect(screen.queryByText('Start a claim')).toBeNull();
  });
});

describe('deletion', () => {
  it('removes the trip from the list', async () => {
    await openTrip();
    await deleteOpenTrip();
    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
  });

  it('sends no request after Cancel', async () => {
    const { server } = await openTrip();
    await pressButton('Delete this trip');
    await pressButton('Cancel');
    expect(server.listRequests('DELETE /trips/{id}')).toEqual([]);
  });

  it('says that the incident stays', async () => {
    await openTrip(buildCrashTrip());
    await pressButton('Delete this trip');
    expect(screen.getByText(/The record of the crash alert stays/)).toBeOnTheScreen();
  });

  it('shows the failure while offline', async () => {
    const app = await openTrip();
    await act(() => app.setDevice(OFFLINE));
    await deleteOpenTrip();
    expect(screen.getByText(/We can't reach Siyeza/)).toBeOnTheScreen();
  });
});

describe('LastTripRow', () => {
  it.each([
    ['Today 07:42 · 23.4 km', { routes: createTripRoutes([buildTrip()]) }],
    ['Your first drive will show here', {}],
    ["We couldn't load your trips", { device: OFFLINE }],
  ])('shows "%s"', async (text, options) => {
    await renderComponent(<LastTripRow />, options);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('IncidentMap', () => {
  it.each([
    ['Zoom in', 2],
    ['Zoom out', 4],
  ])('disables %s after %i steps', async (name, stepCount) => {
    await renderComponent(<IncidentMap lat={-25.99471} lng={28.12634} />);
    layOutMap('Map with a pin at -25.99471, 28.12634');
    for (let step = 0; step < stepCount; step++) {
      expect(screen.getByRole('button', { name })).toBeEnabled();
      await pressButton(name);
    }
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});
