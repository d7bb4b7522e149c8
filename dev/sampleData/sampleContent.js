export const CATEGORY_NAMES = ['Work', 'Health', 'Home', 'Bills'];

/** Titles of completed tasks by category name. */
export const HISTORY_TITLES = {
  Work: [
    'Write the weekly update',
    'Prepare the demo',
    'Reply to Priya',
    'Draft the proposal',
    'Review the budget',
    'Fix the sign-up form',
    'Plan next sprint',
    'Update the roadmap',
    'Send meeting notes',
    'Go through the contract',
  ],
  Health: ['Go for a run', 'Book a haircut', 'Refill prescription', 'Swim'],
  Home: [
    'Buy groceries',
    'Do the laundry',
    'Take out recycling',
    'Clean the fridge',
    'Change the sheets',
  ],
  Bills: ['Pay the phone bill', 'Check card statement', 'File receipts'],
  Inbox: ['Call Mom', 'Return library books', 'Pick up parcel', 'Text Sam'],
};

/**
 * `streak` is the run of checks up to today, from which `missOffsets` removes days.
 * `hour` is the usual hour of the check, and an offset counts days from today.
 */
export const HABITS = [
  {
    fields: { title: 'Read 10 pages', repeatRule: 'daily' },
    ageInDays: 364,
    skipOffsets: [-40, -39, -4],
    missOffsets: [-12, -10, -9, -6, -5],
    streak: 12,
    hour: 21,
    isCheckedToday: false,
  },
  {
    fields: { title: 'Stretch', repeatRule: 'weekdays' },
    categoryName: 'Health',
    ageInDays: 330,
    endOffset: 79,
    streak: 24,
    hour: 7,
    isCheckedToday: true,
  },
  {
    fields: {
      title: 'Water the plants',
      repeatRule: 'weekly',
      repeatDays: [1, 4],
    },
    categoryName: 'Home',
    ageInDays: 280,
    streak: 5,
    hour: 8,
    isCheckedToday: true,
  },
];

/** One paused and one finished, with the fields of HABITS. */
export const INACTIVE_HABITS = [
  {
    fields: { title: 'Cold shower', repeatRule: 'daily' },
    categoryName: 'Health',
    ageInDays: 105,
    pauseOffset: -65,
    skipOffsets: [-68],
    streak: 9,
    hour: 7,
  },
  {
    fields: { title: 'Take antibiotics', repeatRule: 'daily' },
    categoryName: 'Health',
    ageInDays: 86,
    endOffset: -80,
    streak: 7,
    hour: 8,
  },
];

/** `dueOffset` counts days from today; a task without it has no due date. */
export const OPEN_TASKS = [
  {
    title: 'Send the invoice',
    categoryName: 'Work',
    dueOffset: -1,
    priority: 3,
    notes: 'Include the two extra workshop days.',
  },
  {
    title: 'Review pull requests',
    categoryName: 'Work',
    dueOffset: 0,
    dueTime: '11:00',
    priority: 2,
  },
  {
    title: 'Call dentist',
    categoryName: 'Health',
    dueOffset: 0,
    dueTime: '15:00',
    reminderOn: true,
    notes: 'Ask for a morning appointment.',
  },
  {
    title: 'Outline the quarterly report',
    categoryName: 'Work',
    dueOffset: 1,
    priority: 2,
  },
  {
    title: 'Buy groceries',
    categoryName: 'Home',
    dueOffset: 1,
    notes: 'Oats, lemons, olive oil, coffee',
  },
  {
    title: 'Team retro',
    categoryName: 'Work',
    dueOffset: 3,
    dueTime: '14:00',
    reminderOn: true,
  },
  {
    title: 'Pay electricity',
    categoryName: 'Bills',
    dueOffset: 4,
    priority: 3,
  },
  { title: 'Renew passport', dueOffset: 12, priority: 1 },
  {
    title: 'Put out the bins',
    categoryName: 'Home',
    dueOffset: 2,
    dueTime: '19:00',
    reminderOn: true,
    recurrence: { unit: 'week', interval: 2 },
  },
  {
    title: 'Pay the mortgage',
    categoryName: 'Bills',
    dueOffset: 21,
    priority: 3,
    recurrence: { unit: 'month', interval: 1 },
  },
  {
    title: "Dad's birthday",
    dueOffset: 33,
    recurrence: { unit: 'year', interval: 1 },
  },
  { title: 'Fix the kitchen tap', categoryName: 'Home' },
  { title: 'Find a birthday gift for Maya', notes: 'She mentioned pottery.' },
  { title: 'Back up photos' },
];
