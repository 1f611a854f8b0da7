import { buildUser } from '@test/support/builders';
import { advanceScreenTime, fillField, pressButton, renderApp } from '@test/support/render-app';
import { buildProblem, hangRequest } from '@test/support/stub-server';
import { screen } from '@testing-library/react-native';

async function submitPhone(phone, routes = {}, adapters = {}) {
  const app = await renderApp('/sign-in', {
    user: null,
    adapters,
    routes: {
      'POST /auth/codes': () => undefined,
      'POST /auth/sessions': { token: 'new-token', user: buildUser({ role: 'agent' }) },
      'GET /incidents': [],
      ...routes,
    },
  });
  await fillField('Mobile number', phone);
  await pressButton('Send code');
  return app;
}

describe('phone number', () => {
  it.each(['082 555 0101', '0825550101', '27825550101', '+27 (0)82 555-0101'])(
    'requests the code for %s in E.164 form',
    async (phone) => {
      const { server } = await submitPhone(phone);
      expect(server.listRequests('POST /auth/codes')[0].body).toEqual({ phone: '+27825550101' });
    },
  );

  it('shows an inline error for a short number', async () => {
    await submitPhone('082123');
    expect(screen.getByText(/Enter a 10-digit South African mobile number/)).toBeOnTheScreen();
  });

  it('stays filled and gives the reason when the server refuses', async () => {
    await submitPhone('0825550101', { 'POST /auth/codes': () => buildProblem(429, 'rateLimited') });
    expect(screen.getByDisplayValue('0825550101')).toBeOnTheScreen();
    expect(screen.getByText(/too many requests/)).toBeOnTheScreen();
  });

  it('keeps waiting for 9 s', async () => {
    await submitPhone('0825550101', { 'POST /auth/codes': hangRequest });
    await advanceScreenTime(9000);
    expect(screen.getByRole('button', { name: 'Send code' })).toBeBusy();
  });

  it('offers a retry after 10 s', async () => {
    await submitPhone('0825550101', { 'POST /auth/codes': hangRequest });
    await advanceScreenTime(10_000);
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });
});

describe('code', () => {
  it('submits a pasted code without a button press', async () => {
    const { server } = await submitPhone('0825550101');
    await fillField('6-digit code', '123 456');
    expect(server.listRequests('POST /auth/sessions')[0].body.code).toBe('123456');
  });

  it('stores the token', async () => {
    const { adapters } = await submitPhone('0825550101');
    await fillField('6-digit code', '123456');
    expect(await adapters.tokenStorage.readToken()).toBe('new-token');
  });

  it('stays filled and gives the reason when it is incorrect', async () => {
    await submitPhone('0825550101', {
      'POST /auth/sessions': () => buildProblem(401, 'codeIncorrect'),
    });
    await fillField('6-digit code', '123456');
    expect(screen.getByDisplayValue('123456')).toBeOnTheScreen();
    expect(screen.getByText(/That code isn't right/)).toBeOnTheScreen();
  });

  it('can be requested again after 30 s', async () => {
    const { server } = await submitPhone('0825550101');
    await advanceScreenTime(30_000);
    await pressButton('Send a new code');
    expect(server.listRequests('POST /auth/codes')).toHaveLength(2);
  });
});

describe('role', () => {
  it('opens the console for an agent', async () => {
    await submitPhone('0825550201');
    await fillField('6-digit code', '123456');
    expect(screen.getByText('Incident queue')).toBeOnTheScreen();
  });

  it('does not open the console for a driver', async () => {
    await renderApp('/console');
    expect(screen.getByRole('button', { name: 'Emergency' })).toBeOnTheScreen();
  });

  it('sends a driver in the web console to the phone app', async () => {
    await renderApp('/', { adapters: { phone: null } });
    expect(screen.getByText('Siyeza runs on your phone')).toBeOnTheScreen();
  });
});
