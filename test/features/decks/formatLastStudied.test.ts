import { formatLastStudied } from '@/features/decks/formatLastStudied';

/** Local times, because the text counts calendar days in the phone's time zone. */
const now = new Date('2026-09-14T00:30');

it.each([
  [null, /^Not studied yet$/],
  ['2026-09-15T09:00', /^Studied today$/],
  ['2026-09-14T00:10', /^Studied today$/],
  ['2026-09-13T23:50', /^Studied yesterday$/],
  ['2026-09-01T09:00', /^Studied 13 days ago$/],
  ['2026-08-31T09:00', /^Studied .*2026/],
])('describes lastStudiedAt=%s as %s', (lastStudiedAt, expectedPattern) => {
  expect(formatLastStudied(lastStudiedAt, now)).toMatch(expectedPattern);
});
