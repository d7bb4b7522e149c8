import {
  createDoneTask,
  createHabit,
  createTask,
} from '../../../__tests__/support/records';
import { findNoteExcerpt, searchTasks, splitByMatches } from './searchTasks';

describe('searchTasks', () => {
  test.each([
    ['part of a word', 'Book the boiler service', 'boil'],
    ['words in any order', 'Book the boiler service', ' service  book '],
    ['another case', 'call ÅSA', 'CALL åsa'],
    ['an accent in the title', 'Café with Zoë', 'cafe zoe'],
    ['an accent in the query', 'Cafe', 'café'],
    ['a decomposed accent', 'Cafe\u0301s', 'cafés'],
    ['a letter with a stroke', 'Łódź, Tromsø', 'lodz tromso'],
    ['a sharp s', 'Straße', 'strasse'],
    ['a dotted capital I', 'İzmir', 'izmir'],
    ['a final sigma in the query', 'ΚΟΣΜΟΣ', 'ΚΟΣ'],
    ['a typographic apostrophe', 'Mum’s present', "mum's"],
    ['regular expression syntax as text', 'Learn C++ (again)', 'c++ (a'],
    ['an emoji', 'Buy 🎂', '🎂'],
  ])('matches %s', (_, title, query) => {
    const task = createTask({ title });

    expect(searchTasks([task, createTask()], query)).toEqual([task]);
  });

  test('matches words that are split between the title and the notes', () => {
    const task = createTask({ title: 'Call Ann', notes: 'About the boiler' });

    expect(searchTasks([task], 'boiler ann')).toEqual([task]);
  });

  test('leaves out a task that lacks one of the words', () => {
    const task = createTask({ title: 'Call Ann' });

    expect(searchTasks([task], 'call bob')).toEqual([]);
  });

  test('does not join the end of the title to the start of the notes', () => {
    const task = createTask({ title: 'Ann', notes: 'ex' });

    expect(searchTasks([task], 'annex')).toEqual([]);
  });

  test('returns every task for a blank query', () => {
    const tasks = [createTask(), createDoneTask()];

    expect(searchTasks(tasks, ' ')).toEqual(tasks);
  });

  test('lists open items by due date, then completed ones, newest first', () => {
    const older = createDoneTask({ completedAt: '2026-10-14T09:00:00-04:00' });
    const newer = createDoneTask();
    const habit = createHabit({ title: 'Task habit' });
    const dated = createTask({ dueDate: '2027-01-21' });

    expect(searchTasks([older, newer, habit, dated], 'task')).toEqual([
      dated,
      habit,
      newer,
      older,
    ]);
  });
});

test.each([
  ['Book the boiler', 'BOIL book', '[Book] the [boil]er'],
  ['banana', 'an', 'b[anan]a'],
  ['Straße café', 'cafe', 'Straße [café]'],
  ['Cafe\u0301s', 'cafe', '[Cafe\u0301]s'],
  ['\u0301🎂 cake', 'cake', '\u0301🎂 [cake]'],
  ['Call Ann', '', 'Call Ann'],
])('splitByMatches marks "%s" for "%s" as %s', (title, query, expected) => {
  const markedText = splitByMatches(title, query)
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');

  expect(markedText).toBe(expected);
});

test.each([
  ['Ring first.\nAsk about the BOILER noise', '… about the BOILER noise'],
  ['The boiler leaks', 'The boiler leaks'],
  ['Ring first', null],
])('findNoteExcerpt of %j is %j', (notes, expected) => {
  expect(findNoteExcerpt(notes, 'call boiler')).toBe(expected);
});
