export function createClock() {
  return { getNow: () => new Date() };
}
