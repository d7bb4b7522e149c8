import { NOW } from '../../../__tests__/support/records';
import { advanceBreak, createBreak } from './focusBreak';

const focusBreak = createBreak(NOW);

test('lasts five minutes', () => {
  expect(advanceBreak(focusBreak, new Date('2027-01-11T10:19:59'))).toBe(
    focusBreak,
  );
  expect(advanceBreak(focusBreak, new Date('2027-01-11T10:20:00'))).toBeNull();
});

test('lasts no longer when the clock is set back', () => {
  expect(advanceBreak(focusBreak, new Date('2027-01-11T08:00:00'))).toEqual({
    endsAt: '2027-01-11T08:05:00.000-05:00',
  });
});
