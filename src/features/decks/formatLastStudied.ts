import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { strings } from '@/strings';

const MAX_RELATIVE_DAY_COUNT = 13;

export function formatLastStudied(lastStudiedAt: string | null, now: Date): string {
  if (lastStudiedAt === null) return strings.decks.neverStudied;
  const date = new Date(lastStudiedAt);
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 0) return strings.decks.studiedToday;
  if (dayCount === 1) return strings.decks.studiedYesterday;
  if (dayCount <= MAX_RELATIVE_DAY_COUNT) return strings.decks.formatStudiedDaysAgo(dayCount);
  return strings.decks.formatStudiedOn(
    date.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year: 'numeric' }),
  );
}
