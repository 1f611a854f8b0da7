import { buildEntitlement, buildInactiveEntitlement } from '@test/support/builders';
import { buildAcceptedInvite, buildFamily, PLANS } from '@test/support/plans';
import { advanceScreenTime, pressButton, renderApp } from '@test/support/render-app';
import { buildProblem, hangRequest } from '@test/support/stub-server';
import { FALLBACK_NUMBER } from '@test/support/test-app';
import { screen } from '@testing-library/react-native';

import { BillingError } from '@/adapters/billing';

import { createFakeBilling, SLOW_PURCHASE_MS } from '../../dev/fakes/billing';

const NO_PLAN = buildInactiveEntitlement('noPlan');

function renderPlan({ routes = {}, ...options } = {}) {
  return renderApp('/plan', { routes: { 'GET /plans': PLANS, ...routes }, ...options });
}

/** Renders a user with no plan, and fake billing that grants on the stub server. */
async function renderWithFakeBilling(billingState = {}) {
  const grantPlan = jest.fn(async (planId) => {
    const entitlement = buildEntitlement({ planId });
    app.server.routes['GET /me/entitlement'] = entitlement;
    return entitlement;
  });
  const { store, createBilling } = createFakeBilling(grantPlan);
  store.setState(billingState);
  const app = await renderPlan({ entitlement: NO_PLAN, phoneAdapters: { createBilling } });
  return { ...app, grantPlan };
}

async function buyFamilyPlan() {
  await pressButton('Get the Family plan');
  await pressButton('Pay R129 a month');
}

describe('current plan', () => {
  it('shows the price and the renewal date', async () => {
    await renderPlan();
    expect(screen.getByText('R129 a month · Renews 8 February 2027')).toBeOnTheScreen();
  });

  it('shows the price of the other plan in rand', async () => {
    await renderPlan();
    expect(screen.getByText('R49.50')).toBeOnTheScreen();
  });

  it('shows the end date of a lapsed plan', async () => {
    const expiresAt = '2027-01-02T12:00:00.000Z';
    await renderPlan({ entitlement: { ...buildInactiveEntitlement('planLapsed'), expiresAt } });
    expect(screen.getByText(/It ended on 2 January 2027/)).toBeOnTheScreen();
  });

  it('offers the renewal of a lapsed plan first', async () => {
    const entitlement = { ...buildInactiveEntitlement('planLapsed'), planId: 'family' };
    await renderPlan({ entitlement });
    const [firstOffer] = screen.getAllByRole('button', { name: / plan$/ });
    expect(firstOffer).toHaveAccessibleName('Renew the Family plan');
  });

  it('opens the claims', async () => {
    await renderPlan({ routes: { 'GET /claims': [] } });
    await pressButton(/Road accident claims/);
    expect(screen.getByRole('heading', { name: 'Road accident claims' })).toBeOnTheScreen();
  });

  it('shows a spinner while the catalogue loads', async () => {
    await renderPlan({ routes: { 'GET /plans': hangRequest } });
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('shows the stored plan offline', async () => {
    await renderPlan({ device: { isOnline: false } });
    expect(screen.getByText('Renews 8 February 2027')).toBeOnTheScreen();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('loads the catalogue on a retry', async () => {
    const routes = { 'GET /plans': () => buildProblem(500, 'internalError') };
    const { server } = await renderPlan({ routes });
    server.routes['GET /plans'] = PLANS;
    await pressButton('Try again');
    expect(screen.getByText('Individual plan')).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  it('activates the plan', async () => {
    await renderWithFakeBilling();
    await buyFamilyPlan();
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('reports a slow payment after 5 s', async () => {
    await renderWithFakeBilling({ purchaseOutcome: 'slowSuccess' });
    await buyFamilyPlan();
    await advanceScreenTime(5000);
    expect(screen.getByText(/taking longer than usual/)).toBeOnTheScreen();
  });

  it('activates the plan after a slow payment', async () => {
    await renderWithFakeBilling({ purchaseOutcome: 'slowSuccess' });
    await buyFamilyPlan();
    await advanceScreenTime(SLOW_PURCHASE_MS);
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('blocks a second purchase during the first', async () => {
    await renderWithFakeBilling({ purchaseOutcome: 'slowSuccess' });
    await buyFamilyPlan();
    await pressButton('Close');
    expect(screen.getByRole('button', { name: 'Get the Individual plan' })).toBeDisabled();
  });

  it('reports a failed payment', async () => {
    await renderWithFakeBilling({ purchaseOutcome: 'paymentFailed' });
    await buyFamilyPlan();
    expect(screen.getByText(/you haven't been charged/)).toBeOnTheScreen();
  });

  it('reports a failure that arrives after the sheet was closed', async () => {
    const { grantPlan } = await renderWithFakeBilling({ purchaseOutcome: 'slowSuccess' });
    grantPlan.mockRejectedValue(new BillingError('paymentFailed', 'The card was declined'));
    await buyFamilyPlan();
    await pressButton('Close');
    await advanceScreenTime(SLOW_PURCHASE_MS);
    expect(screen.getByText(/The payment didn't go through/)).toBeOnTheScreen();
  });

  it("does not show one plan's failure for the other plan", async () => {
    await renderWithFakeBilling({ purchaseOutcome: 'paymentFailed' });
    await buyFamilyPlan();
    await pressButton('Cancel');
    await pressButton('Get the Individual plan');
    expect(screen.queryByText(/The payment didn't go through/)).toBeNull();
  });

  it('takes no payment offline', async () => {
    const { simulator, grantPlan } = await renderWithFakeBilling();
    simulator.store.setState({ isOnline: false });
    await buyFamilyPlan();
    expect(grantPlan).not.toHaveBeenCalled();
    expect(screen.getByText(/We can't reach Siyeza/)).toBeOnTheScreen();
  });

  it('takes no second payment for a plan that the server has already granted', async () => {
    const { server, grantPlan } = await renderWithFakeBilling();
    server.routes['GET /me/entitlement'] = buildEntitlement();
    await buyFamilyPlan();
    expect(grantPlan).not.toHaveBeenCalled();
  });

  it('offers a call when there is no payment vendor', async () => {
    const { getDevice } = await renderPlan({ entitlement: NO_PLAN });
    await buyFamilyPlan();
    await pressButton('Call 082 555 0911');
    expect(getDevice().dialedNumbers).toEqual([FALLBACK_NUMBER]);
  });

  it("warns that the individual plan ends the members' entitlement", async () => {
    const family = buildFamily({ sentInvites: [buildAcceptedInvite()] });
    await renderPlan({ routes: { 'GET /family': family } });
    await pressButton('Get the Individual plan');
    expect(screen.getByText('Your family members will lose their cover.')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  it('activates an earlier purchase', async () => {
    await renderWithFakeBilling({ restorablePlanId: 'individual' });
    await pressButton('Restore a purchase');
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('reports that there is nothing to restore', async () => {
    await renderPlan({ entitlement: NO_PLAN });
    await pressButton('Restore a purchase');
    expect(screen.getByText(/Nothing to restore/)).toBeOnTheScreen();
  });

  it('reports a connection failure', async () => {
    const { simulator } = await renderPlan({ entitlement: NO_PLAN });
    simulator.store.setState({ isOnline: false });
    await pressButton('Restore a purchase');
    expect(screen.getByText(/We can't reach Siyeza/)).toBeOnTheScreen();
  });
});
