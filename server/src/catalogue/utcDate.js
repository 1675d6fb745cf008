/** Returns today's date as YYYY-MM-DD. Publication dates are in UTC. */
export function getUtcDate() {
  return new Date().toISOString().slice(0, 10);
}
