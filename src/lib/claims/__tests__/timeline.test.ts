import { buildTimelineSteps } from '../timeline';

function buildEvent(status, note = null) {
  return { status, note, createdAt: '2026-12-01T08:00:00.000Z' };
}

it('ends with the statuses that remain', () => {
  const timeline = [buildEvent('submitted'), buildEvent('inReview')];
  expect(buildTimelineSteps({ status: 'inReview', timeline }).slice(2)).toEqual([
    { status: 'lodged', reachedAt: null, notes: [] },
    { status: 'settled', reachedAt: null, notes: [] },
  ]);
});

it('has no remaining status after a rejection', () => {
  const timeline = [buildEvent('submitted'), buildEvent('rejected', 'Reason')];
  const steps = buildTimelineSteps({ status: 'rejected', timeline });
  expect(steps.map(({ status }) => status)).toEqual(['submitted', 'rejected']);
});

it('groups each note under the status that was current', () => {
  const timeline = [
    buildEvent('submitted'),
    buildEvent('inReview', 'First'),
    buildEvent(null, 'Second'),
    buildEvent('lodged'),
  ];
  const steps = buildTimelineSteps({ status: 'lodged', timeline });
  expect(steps[1].notes.map(({ note }) => note)).toEqual(['First', 'Second']);
});
