import { groupEventsByStatus } from '../timeline';

const TIMELINE = [
  { status: 'submitted', note: null },
  { status: 'inReview', note: 'First' },
  { status: null, note: 'Second' },
  { status: 'lodged', note: null },
];

it('returns one group per status change', () => {
  const statuses = groupEventsByStatus(TIMELINE).map(({ status }) => status);
  expect(statuses).toEqual(['submitted', 'inReview', 'lodged']);
});

it('groups each note under the status that was current', () => {
  const [, inReview] = groupEventsByStatus(TIMELINE);
  expect(inReview.notes.map(({ note }) => note)).toEqual(['First', 'Second']);
});
