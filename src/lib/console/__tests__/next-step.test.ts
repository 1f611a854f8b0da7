import { buildIncident } from '@test/support/builders';

import { selectNextStep } from '../next-step';

function buildBlockedDispatch(reason) {
  return { status: 'confirmed', blockedActions: [{ action: 'dispatch', reason }] };
}

it.each([
  ['call', {}],
  ['callBack', { type: 'button' }],
  ['recordOutcome', { status: 'calling', callStatus: 'ringing' }],
  ['callAgain', { status: 'calling', callStatus: 'unanswered' }],
  ['assess', { status: 'calling', callStatus: 'answered' }],
  ['assess', { status: 'noAnswer', callStatus: 'answered' }],
  ['dispatchConfirmed', { status: 'confirmed', callStatus: 'answered' }],
  ['dispatchUnanswered', { status: 'noAnswer', callStatus: 'ringing' }],
  ['findLocation', buildBlockedDispatch('locationRequired')],
  ['giveGuidance', buildBlockedDispatch('entitlementRequired')],
  ['handOver', { status: 'dispatched', callStatus: 'unanswered' }],
])('selects %s for %j', (expectedStep, fields) => {
  expect(selectNextStep(buildIncident(fields), false)).toBe(expectedStep);
});

it('selects awaitAnswer while the call rings in the app', () => {
  const incident = buildIncident({ status: 'calling', callStatus: 'ringing' });
  expect(selectNextStep(incident, true)).toBe('awaitAnswer');
});
