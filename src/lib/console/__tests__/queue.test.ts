import { buildIncident } from '@test/support/builders';

import { groupQueueByUser, isOverdue } from '../queue';

describe('isOverdue', () => {
  it.each([
    ['none', 59_999, false],
    ['none', 60_000, true],
    ['unanswered', 60_000, false],
  ])('with callStatus %s after %d ms is %s', (callStatus, elapsedMs, expected) => {
    expect(isOverdue(buildIncident({ callStatus }), Date.now() + elapsedMs)).toBe(expected);
  });
});

describe('groupQueueByUser', () => {
  it("moves a user's later incident up to their first", () => {
    const queue = ['a', 'b', 'a'].map((userId, id) => buildIncident({ id, userId }));
    expect(groupQueueByUser(queue).map(({ incident }) => incident.id)).toEqual([0, 2, 1]);
  });

  it('does not group the incidents of deleted accounts', () => {
    const queue = ['first', 'second'].map((id) => buildIncident({ id, userId: null }));
    expect(groupQueueByUser(queue).map(({ groupSize }) => groupSize)).toEqual([1, 1]);
  });
});
