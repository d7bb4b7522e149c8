const PRIORITIES = new Map([
  ['!!!', 3],
  ['!high', 3],
  ['!!', 2],
  ['!med', 2],
  ['!medium', 2],
  ['!', 1],
  ['!low', 1],
]);

export const PRIORITY_FIRST_WORDS = Array.from(PRIORITIES.keys());

export function matchPriority(words, index) {
  const priority = PRIORITIES.get(words[index]);
  return { type: 'priority', priority, endIndex: index + 1 };
}
