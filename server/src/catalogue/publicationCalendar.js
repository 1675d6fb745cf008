/** Tells which `publishedAt` dates of `verbs` have come, by the clock or by `catalogueDate`. */
export function createPublicationCalendar(verbs, catalogueDate) {
  // Date.parse reads a date without a time as midnight UTC.
  const timesByDate = new Map(
    verbs.map(({ publishedAt }) => [publishedAt, Date.parse(publishedAt)]),
  );
  const dates = [...timesByDate.keys()];
  const fixedTime = catalogueDate ? Date.parse(catalogueDate) : undefined;

  function isPublished(date, nowMs = fixedTime ?? Date.now()) {
    return timesByDate.get(date) <= nowMs;
  }

  function listPublishedDates(since, nowMs = fixedTime ?? Date.now()) {
    return dates.filter((date) => date >= since && isPublished(date, nowMs));
  }

  return { isPublished, listPublishedDates };
}
