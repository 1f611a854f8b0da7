import { buildInactiveEntitlement, buildIncident, buildUser } from '@test/support/builders';
import { buildClaim, buildDocuments, CLAIM_ID, createClaimRoutes } from '@test/support/claims';
import { advanceScreenTime, fillField, pressButton, renderApp } from '@test/support/render-app';
import { API_URL, buildProblem } from '@test/support/stub-server';
import { act, fireEvent, screen } from '@testing-library/react-native';

const LODGED_CLAIM = buildClaim({ status: 'lodged' });

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

describe('claimant', () => {
  function renderWithClaim(url, { claim = buildClaim(), ...options } = {}) {
    return renderApp(url, { routes: createClaimRoutes(claim), ...options });
  }

  it('sees an empty list', async () => {
    await renderApp('/claims');
    expect(screen.getByText('No claims yet')).toBeOnTheScreen();
  });

  it('starts a claim from a listed crash', async () => {
    await renderApp('/claims', { routes: { 'GET /me/incidents': [buildIncident()] } });
    await pressButton(/Crash on 8 January 2027/);
    expect(screen.getByDisplayValue('-25.99471, 28.12634')).toBeOnTheScreen();
  });

  it('cannot start a claim without a plan', async () => {
    await renderApp('/claims', { entitlement: buildInactiveEntitlement('noPlan') });
    expect(screen.queryByRole('button', { name: 'Start a claim' })).toBeNull();
  });

  it('opens a submitted claim after the plan has lapsed', async () => {
    await renderWithClaim('/claims', { entitlement: buildInactiveEntitlement('planLapsed') });
    await pressButton(/N1 at New Road/);
    expect(screen.getByText(/A claims handler will pick it up/)).toBeOnTheScreen();
  });

  it("sees the handler's note", async () => {
    const note = { id: 2, status: null, note: 'Records requested', createdAt: '2026-12-03T08:00Z' };
    const claim = buildClaim({ timeline: [...buildClaim().timeline, note] });
    await renderWithClaim(`/claims/${CLAIM_ID}`, { claim });
    expect(screen.getByText('Records requested')).toBeOnTheScreen();
  });

  it('sees no upcoming status after a rejection', async () => {
    await renderWithClaim(`/claims/${CLAIM_ID}`, { claim: buildClaim({ status: 'rejected' }) });
    expect(screen.queryByText('Still to come')).toBeNull();
  });

  it('loads a document with the token in a header, not in the URL', async () => {
    const claim = buildClaim({ documents: buildDocuments(1) });
    await renderWithClaim(`/claims/${CLAIM_ID}`, { claim });
    await advanceScreenTime();
    expect(screen.getByLabelText('Document 1').props.source).toEqual([
      { uri: API_URL + claim.documents[0].url, headers: { Authorization: 'Bearer test-token' } },
    ]);
  });

  it('pages through the documents', async () => {
    await renderWithClaim(`/claims/${CLAIM_ID}`, {
      claim: buildClaim({ documents: buildDocuments(3) }),
    });
    await pressButton('View document 2');
    await pressButton('Next document');
    expect(getHeading('Document 3 of 3')).toBeOnTheScreen();
  });

  it('sees a new status on the next open when no push arrives', async () => {
    const { server } = await renderWithClaim('/claims');
    await pressButton(/N1 at New Road/);
    await pressButton('Back');
    server.routes['GET /claims/{id}'] = LODGED_CLAIM;
    await pressButton(/N1 at New Road/);
    expect(getHeading('Lodged')).toBeOnTheScreen();
  });

  it('sees a new status when its push arrives', async () => {
    const { server, setDevice } = await renderWithClaim(`/claims/${CLAIM_ID}`);
    server.routes['GET /claims/{id}'] = LODGED_CLAIM;
    await act(() => setDevice({ pushMessages: [{ data: { claimId: CLAIM_ID } }] }));
    await advanceScreenTime();
    expect(getHeading('Lodged')).toBeOnTheScreen();
  });

  it('opens the claim by tapping a push', async () => {
    const { setDevice } = await renderWithClaim('/');
    await act(() => setDevice({ tappedClaimId: CLAIM_ID }));
    expect(screen).toHavePathname(`/claims/${CLAIM_ID}`);
  });

  it('opens the claim when the tap launches the app', async () => {
    await renderWithClaim('/', { device: { tappedClaimId: CLAIM_ID } });
    expect(screen).toHavePathname(`/claims/${CLAIM_ID}`);
  });
});

describe('claims handler', () => {
  const STATUS_ROUTE = 'PUT /claims/{id}/status';
  const SUBMITTED_CLAIM = buildClaim({ allowedActions: ['startReview', 'reject', 'addNote'] });

  function buildPage(items, overrides = {}) {
    return { items, totalCount: items.length, nextCursor: null, ...overrides };
  }

  async function renderConsole(path, routes = {}) {
    const app = await renderApp(`/console/claims${path}`, {
      user: buildUser({ role: 'claimsHandler', fullName: 'Priya Naidoo' }),
      adapters: { phone: null },
      routes: {
        'GET /claims-board/submitted': buildPage([SUBMITTED_CLAIM]),
        'GET /claims-board/inReview': buildPage([]),
        'GET /claims-board/lodged': buildPage([{ ...LODGED_CLAIM, userName: 'Kagiso Molefe' }]),
        'GET /claims-board/settled': buildPage([], { totalCount: 42 }),
        'GET /claims-board/rejected': buildPage([]),
        'GET /claims/{id}': SUBMITTED_CLAIM,
        [STATUS_ROUTE]: SUBMITTED_CLAIM,
        'POST /claims/{id}/notes': SUBMITTED_CLAIM,
        ...routes,
      },
    });
    await advanceScreenTime();
    return app;
  }

  const renderBoard = (routes) => renderConsole('', routes);
  const renderClaim = (routes) => renderConsole(`/${CLAIM_ID}`, routes);

  async function sendClaimChanged(server) {
    server.sendEvent({ type: 'claimChanged', claimId: CLAIM_ID });
    await advanceScreenTime();
  }

  it("sees a column's total count", async () => {
    await renderBoard();
    expect(screen.getByRole('tab', { name: /Settled/ })).toHaveTextContent(/42/);
  });

  it('switches to another column', async () => {
    await renderBoard();
    fireEvent.press(screen.getByRole('tab', { name: /Lodged/ }));
    expect(screen.getByText('Kagiso Molefe')).toBeOnTheScreen();
  });

  it('loads the next page', async () => {
    const secondPage = buildPage([buildClaim({ id: 'second', userName: 'Fatima Essop' })]);
    await renderBoard({
      'GET /claims-board/submitted': ({ query }) =>
        query.cursor === 'page-2'
          ? secondPage
          : buildPage([SUBMITTED_CLAIM], { nextCursor: 'page-2' }),
    });
    await pressButton('Show more');
    expect(screen.getByText('Fatima Essop')).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-20', '12 days left'],
    ['2027-01-08', 'Last day to lodge'],
    ['2027-01-07', 'Deadline passed'],
  ])('sees the deadline %s as "%s"', async (deadlineDate, expectedText) => {
    await renderBoard({ 'GET /claims-board/submitted': buildPage([buildClaim({ deadlineDate })]) });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('sees a claim leave its column without a refresh', async () => {
    const { server } = await renderBoard();
    server.routes['GET /claims-board/submitted'] = buildPage([]);
    await sendClaimChanged(server);
    expect(screen.getByText('No claims')).toBeOnTheScreen();
  });

  it('sees the linked crash', async () => {
    await renderClaim({ 'GET /claims/{id}': buildClaim({ crash: buildIncident() }) });
    expect(screen.getByText('87 km/h')).toBeOnTheScreen();
  });

  it('is not offered an action that the server does not allow', async () => {
    await renderClaim();
    expect(screen.queryByRole('button', { name: 'Mark lodged' })).toBeNull();
  });

  it('changes the status without a note', async () => {
    const { server } = await renderClaim();
    await pressButton('Start review');
    await pressButton('Move to In review');
    expect(server.listRequests(STATUS_ROUTE)[0].body).toEqual({
      status: 'inReview',
      expectedStatus: 'submitted',
    });
  });

  it('must give a reason for a rejection', async () => {
    await renderClaim();
    await pressButton('Reject');
    await pressButton('Reject claim');
    expect(screen.getByText('Write what the claimant should know.')).toBeOnTheScreen();
  });

  it('adds a note', async () => {
    const { server } = await renderClaim();
    await pressButton('Add a note');
    await fillField('Note', ' Records requested ');
    await pressButton('Save note');
    expect(server.listRequests('POST /claims/{id}/notes')[0].body.note).toBe('Records requested');
  });

  it('keeps a typed note when its sheet is closed', async () => {
    await renderClaim();
    await pressButton('Add a note');
    await fillField('Note', 'Records requested');
    await pressButton('Dismiss');
    await pressButton('Add a note');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Records requested');
  });

  it('sends the status that was shown when the action was chosen', async () => {
    const { server } = await renderClaim();
    await pressButton('Reject');
    await fillField('Reason', 'No injuries');
    server.routes['GET /claims/{id}'] = { ...SUBMITTED_CLAIM, status: 'inReview' };
    await sendClaimChanged(server);
    await pressButton('Reject claim');
    expect(server.listRequests(STATUS_ROUTE)[0].body.expectedStatus).toBe('submitted');
  });

  it("sees no deadline or further status on a deleted account's claim", async () => {
    await renderClaim({ 'GET /claims/{id}': { ...SUBMITTED_CLAIM, userId: null, userName: null } });
    expect(screen.getByRole('heading', { name: 'Deleted account' })).toBeOnTheScreen();
    expect(screen.queryByText(/^Lodge by|Still to come/)).toBeNull();
  });

  describe('after a change on a stale status', () => {
    beforeEach(async () => {
      const { server } = await renderClaim({
        [STATUS_ROUTE]: () => buildProblem(409, 'staleClaimStatus'),
      });
      server.routes['GET /claims-board/submitted'] = buildPage([]);
      await pressButton('Start review');
      await pressButton('Move to In review');
    });

    it('sees the reason', () => {
      expect(screen.getByText(/Someone else has just moved this claim/)).toBeOnTheScreen();
    });

    it('returns to a refreshed board', async () => {
      await pressButton('View the updated claim');
      await pressButton('Back to the board');
      expect(screen.getByText('No claims')).toBeOnTheScreen();
    });
  });
});
