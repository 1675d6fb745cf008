import { DateTime } from 'luxon';

// A date is a day of the learner's calendar as "YYYY-MM-DD". Arithmetic on dates runs in UTC, where
// every day has 24 hours, so time zone and daylight saving changes cannot affect it.

const DAY_MS = 24 * 60 * 60 * 1000;

export function parseDate(date) {
  return DateTime.fromISO(date, { zone: 'utc' });
}

export function getLocalDate(nowMs) {
  return DateTime.fromMillis(nowMs).toISODate();
}

export function getMsUntilNextDate(nowMs) {
  return DateTime.fromMillis(nowMs).endOf('day').toMillis() + 1 - nowMs;
}

// Without Luxon, which is far slower: Home calls this once for each day of the streak.
export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate, endDate) {
  return parseDate(endDate).diff(parseDate(startDate)).as('days');
}

/** Returns the month of `date` as weeks from Monday to Sunday, padded with null. */
export function listMonthWeeks(date) {
  const firstDay = parseDate(date).startOf('month');
  const offset = firstDay.weekday - 1;
  const weekCount = Math.ceil((offset + firstDay.daysInMonth) / 7);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) => {
      const day = firstDay.plus({ days: 7 * weekIndex + dayIndex - offset });
      return day.month === firstDay.month ? day.toISODate() : null;
    }),
  );
}
