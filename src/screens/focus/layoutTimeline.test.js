import { createSession, TODAY } from '../../../__tests__/support/records';
import { layoutTimeline } from './layoutTimeline';

function layoutHourSessions(...endTimes) {
  return layoutTimeline(
    endTimes.map(time =>
      createSession({
        endedAt: `${TODAY}T${time}:00-05:00`,
        activeSeconds: 3600,
      }),
    ),
  );
}

test.each([
  [
    ['08:30', '09:30'],
    [6, 7, 8, 9, 10, 11],
  ],
  [
    ['09:00', '17:30'],
    [7, 9, 11, 13, 15, 17],
  ],
  [['23:59'], [18, 19, 20, 21, 22, 23]],
  [
    ['00:00', '23:59'],
    [0, 4, 8, 12, 16, 20],
  ],
])('labels sessions that end at %j with the hours %j', (endTimes, expected) => {
  expect(layoutHourSessions(...endTimes).hours).toEqual(expected);
});

test('draws a session directly before its end', () => {
  expect(layoutHourSessions('08:30', '09:30').blocks[0]).toMatchObject({
    left: 1.5 / 6,
    width: 1 / 6,
  });
});

test('cuts a session at the midnight before its end', () => {
  expect(layoutHourSessions('00:30').blocks).toMatchObject([
    { left: 0, width: 0.5 / 6 },
  ]);
});
