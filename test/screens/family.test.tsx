import { buildEntitlement, buildInactiveEntitlement } from '@test/support/builders';
import { buildAcceptedInvite, buildFamily, buildInvite, PLANS } from '@test/support/plans';
import { fillField, pressButton, renderApp } from '@test/support/render-app';
import { buildProblem } from '@test/support/stub-server';
import { screen } from '@testing-library/react-native';

const CREATE_ROUTE = 'POST /family/invites';
const RESPOND_ROUTE = 'POST /family/invites/{id}/response';
const REMOVE_ROUTE = 'DELETE /family/invites/{id}';

function renderFamily(family = {}, entitlement = buildEntitlement()) {
  return renderApp('/plan', {
    entitlement,
    routes: {
      'GET /plans': PLANS,
      'GET /family': buildFamily(family),
      [CREATE_ROUTE]: ({ body }) => buildInvite(body),
      [RESPOND_ROUTE]: ({ body }) => buildInvite(body),
      [REMOVE_ROUTE]: () => undefined,
    },
  });
}

async function submitInvite(phone) {
  await pressButton('Invite a family member');
  await fillField('Their mobile number', phone);
  await pressButton('Send invite');
}

describe('owner', () => {
  it('shows an empty state', async () => {
    await renderFamily();
    expect(screen.getByText('No family members yet')).toBeOnTheScreen();
  });

  it('counts members and pending invites, but not declined invites', async () => {
    const sentInvites = [buildAcceptedInvite(), buildInvite(), buildInvite({ status: 'declined' })];
    await renderFamily({ sentInvites });
    expect(screen.getByText('2 of 5')).toBeOnTheScreen();
  });

  it('sends a typed number in E.164 form', async () => {
    const { server } = await renderFamily();
    await submitInvite(' 083 555-0104');
    expect(server.listRequests(CREATE_ROUTE)[0].body).toEqual({ phone: '+27835550104' });
  });

  it('lists a new invite', async () => {
    const { server } = await renderFamily();
    server.routes['GET /family'] = buildFamily({ sentInvites: [buildInvite()] });
    await submitInvite('0825550103');
    expect(screen.getByText('Invited today')).toBeOnTheScreen();
  });

  it('shows an inline error for a short number', async () => {
    await renderFamily();
    await submitInvite('083 555');
    expect(screen.getByText(/Enter a 10-digit/)).toBeOnTheScreen();
  });

  it.each([
    [409, 'familyLimitReached', 'Family limit reached'],
    [400, 'selfInvite', /That's your own number/],
    [409, 'duplicateInvite', /already invited this number/],
    [429, 'rateLimited', /too many invites for one day/],
    [503, 'smsUnavailable', /The invite is saved/],
  ])('keeps the number and gives the reason for %i %s', async (status, code, expectedText) => {
    const { server } = await renderFamily();
    server.routes[CREATE_ROUTE] = () => buildProblem(status, code);
    await submitInvite('0835550104');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('0835550104')).toBeOnTheScreen();
  });

  it('keeps a typed number when the sheet is closed', async () => {
    await renderFamily();
    await pressButton('Invite a family member');
    await fillField('Their mobile number', '083 555');
    await pressButton('Dismiss');
    await pressButton('Invite a family member');
    expect(screen.getByDisplayValue('083 555')).toBeOnTheScreen();
  });

  it('removes a member after a confirmation', async () => {
    const invite = buildAcceptedInvite();
    const { server } = await renderFamily({ sentInvites: [invite] });
    await pressButton(/Lerato Mokoena/);
    await pressButton('Remove member');
    expect(server.listRequests(REMOVE_ROUTE)).toMatchObject([{ id: invite.id }]);
  });

  it('shows members without an entitlement after the plan lapses', async () => {
    const sentInvites = [buildAcceptedInvite()];
    await renderFamily({ sentInvites }, buildInactiveEntitlement('planLapsed'));
    expect(screen.getByText('No cover')).toBeOnTheScreen();
  });
});

describe('invitee', () => {
  function renderInvitee() {
    return renderFamily({ receivedInvites: [buildInvite()] }, buildInactiveEntitlement('noPlan'));
  }

  it('shows the plan after accepting', async () => {
    const { server } = await renderInvitee();
    server.routes['GET /me/entitlement'] = buildEntitlement({ isFamilyMember: true });
    await pressButton('Accept');
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('declines an invite', async () => {
    const { server } = await renderInvitee();
    await pressButton('Decline');
    expect(server.listRequests(RESPOND_ROUTE)[0].body).toEqual({ status: 'declined' });
  });

  it('gives the reason for a refused acceptance', async () => {
    const { server } = await renderInvitee();
    server.routes[RESPOND_ROUTE] = () => buildProblem(409, 'alreadyInFamily');
    await pressButton('Accept');
    expect(screen.getByText(/already part of a family plan/)).toBeOnTheScreen();
  });
});

describe('member', () => {
  function renderMember(invite = buildAcceptedInvite()) {
    return renderFamily({ receivedInvites: [invite] }, buildEntitlement({ isFamilyMember: true }));
  }

  it('has no invite button', async () => {
    await renderMember();
    expect(screen.getByText('Thandi Mokoena')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Invite a family member' })).toBeNull();
  });

  it('leaves after a confirmation', async () => {
    const invite = buildAcceptedInvite();
    const { server } = await renderMember(invite);
    await pressButton('Leave this family plan');
    await pressButton('Leave plan');
    expect(server.listRequests(REMOVE_ROUTE)).toMatchObject([{ id: invite.id }]);
  });
});
