import {
  createCategory,
  createHabit,
  createTask,
  NOW,
  TODAY,
} from '../../../__tests__/support/records';
import { hasPremium, isFeatureAllowed, needsPremiumToResume } from './limits';

function createState({ isPremium = false, habitCount = 0, categoryCount = 0 }) {
  return {
    isPremium,
    today: TODAY,
    tasks: [
      createTask(),
      ...Array.from({ length: habitCount }, () => createHabit()),
    ],
    categories: Array.from({ length: categoryCount }, () => createCategory()),
  };
}

test.each([
  ['applies without an expiry', true, null, true],
  ['applies until its expiry', true, '2027-01-11T10:15:01-05:00', true],
  ['ends at its expiry', true, '2027-01-11T10:15:00-05:00', false],
  ['does not apply while inactive', false, '2028-01-01T00:00:00Z', false],
])('premium %s', (_, premiumActive, premiumExpiresAt, expected) => {
  expect(hasPremium({ premiumActive, premiumExpiresAt }, NOW)).toBe(expected);
});

test('allows a free user a third habit and no fourth', () => {
  expect(isFeatureAllowed('habits', createState({ habitCount: 2 }))).toBe(true);
  expect(isFeatureAllowed('habits', createState({ habitCount: 3 }))).toBe(
    false,
  );
});

test('allows a free user a fifth category and no sixth', () => {
  expect(
    isFeatureAllowed('categories', createState({ categoryCount: 4 })),
  ).toBe(true);
  expect(
    isFeatureAllowed('categories', createState({ categoryCount: 5 })),
  ).toBe(false);
});

test.each(['habits', 'categories', 'longRanges', 'backup'])(
  'unlocks %s only for a subscriber',
  feature => {
    const counts = { habitCount: 9, categoryCount: 9 };

    expect(isFeatureAllowed(feature, createState(counts))).toBe(false);
    expect(
      isFeatureAllowed(feature, createState({ ...counts, isPremium: true })),
    ).toBe(true);
  },
);

test.each([
  ['paused habit', { pausedOn: TODAY }],
  ['finished habit', { endDate: '2027-01-10' }],
  [
    'repeating task',
    { repeatRule: 'none', recurrence: { unit: 'year', interval: 1 } },
  ],
])('does not count a %s towards the habit limit', (_, fields) => {
  const state = createState({ habitCount: 2 });
  const tasks = [...state.tasks, createHabit(fields)];

  expect(isFeatureAllowed('habits', { ...state, tasks })).toBe(true);
});

test.each([
  [3, false],
  [4, true],
])(
  'needsPremiumToResume for one of %i free habits is %s',
  (habitCount, expected) => {
    const state = createState({ habitCount });

    expect(needsPremiumToResume(state.tasks[1], state)).toBe(expected);
  },
);
