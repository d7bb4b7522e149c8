import {
  createSession as createRecord,
  NOW,
} from '../../../__tests__/support/records';
import {
  advanceSession,
  createSession,
  findLiveSession,
  getRemainingSeconds,
  isValidFocusLength,
  pauseSession,
  resizeSession,
  resumeSession,
  stopSession,
} from './session';

const session = createSession(
  { id: 'session', taskId: null, plannedMinutes: 25 },
  NOW,
);

function getInstant(secondsFromStart) {
  return new Date(NOW.getTime() + secondsFromStart * 1000);
}

test('accepts whole lengths from 1 to 180 minutes', () => {
  expect([0, 1, 1.5, 180, 181, NaN, '25'].filter(isValidFocusLength)).toEqual([
    1, 180,
  ]);
});

test('stores the end time with a running session', () => {
  expect(session).toMatchObject({
    state: 'running',
    startedAt: '2027-01-11T10:15:00-05:00',
    endsAt: '2027-01-11T10:40:00.000-05:00',
    endedAt: null,
  });
});

test('finds the one session that is running or paused', () => {
  const finished = [createRecord(), createRecord({ state: 'stopped' })];
  const paused = pauseSession(session, NOW);

  expect(findLiveSession(finished)).toBeNull();
  expect(findLiveSession([...finished, session])).toBe(session);
  expect(findLiveSession([paused, ...finished])).toBe(paused);
});

test('shows the last second until it has fully passed', () => {
  expect(getRemainingSeconds(session, getInstant(1499.5))).toBe(1);
});

test('does not count down while paused', () => {
  const paused = pauseSession(session, getInstant(100));

  expect(getRemainingSeconds(paused, getInstant(9000))).toBe(1400);
});

test('excludes paused time from activeSeconds', () => {
  const resumed = resumeSession(
    pauseSession(session, getInstant(100)),
    getInstant(700),
  );

  expect(stopSession(resumed, getInstant(750))).toMatchObject({
    state: 'stopped',
    activeSeconds: 150,
    endedAt: '2027-01-11T10:27:30-05:00',
  });
});

test('discards a session stopped under 60 seconds', () => {
  expect(stopSession(session, getInstant(59.9))).toBeNull();
});

test('saves a session stopped at exactly 60 seconds', () => {
  expect(stopSession(session, getInstant(60)).activeSeconds).toBe(60);
});

test('leaves a running session unchanged before its end', () => {
  expect(advanceSession(session, getInstant(1499))).toBe(session);
});

test('completes at its end time with the planned length, however late it is noticed', () => {
  expect(advanceSession(session, getInstant(86400))).toEqual(
    createRecord({
      id: 'session',
      startedAt: session.startedAt,
      endedAt: '2027-01-11T10:40:00-05:00',
      activeSeconds: 1500,
      showsCompletion: true,
    }),
  );
});

test('loses no activeSeconds when the clock is set back', () => {
  const resumed = resumeSession(
    pauseSession(session, getInstant(100)),
    getInstant(100),
  );

  expect(pauseSession(resumed, getInstant(-3600)).activeSeconds).toBe(100);
});

test('runs no longer than planned after a setback that was not measured', () => {
  expect(advanceSession(session, getInstant(-3600)).endsAt).toBe(
    '2027-01-11T09:40:00.000-05:00',
  );
});

test('ends at its pause when it is stopped days later', () => {
  const paused = pauseSession(session, getInstant(600));

  expect(stopSession(paused, getInstant(3 * 86400))).toEqual(
    createRecord({
      id: 'session',
      state: 'stopped',
      startedAt: session.startedAt,
      endedAt: '2027-01-11T10:25:00-05:00',
      activeSeconds: 600,
    }),
  );
});

test('a paused session without pausedAt ends activeSeconds after its start', () => {
  const paused = createRecord({
    state: 'paused',
    endedAt: null,
    activeSeconds: 600,
  });

  expect(stopSession(paused, getInstant(86400)).endedAt).toBe(
    '2027-01-11T09:10:00-05:00',
  );
});

test('starts before its end after a clock setback', () => {
  const now = getInstant(-3000);
  const corrected = advanceSession(session, now, 3600000);

  expect(stopSession(corrected, now)).toMatchObject({
    startedAt: '2027-01-11T09:15:00-05:00',
    endedAt: '2027-01-11T09:25:00-05:00',
  });
});

describe('a finished session of 25 minutes', () => {
  const finished = createRecord();

  test('keeps its end and its planned length when shortened', () => {
    expect(resizeSession(finished, 10)).toEqual({
      ...finished,
      state: 'stopped',
      startedAt: '2027-01-11T09:15:00-05:00',
      activeSeconds: 600,
    });
  });

  test('keeps its end and raises plannedMinutes when lengthened', () => {
    expect(resizeSession(finished, 180)).toEqual({
      ...finished,
      plannedMinutes: 180,
      startedAt: '2027-01-11T06:25:00-05:00',
      activeSeconds: 10800,
    });
  });

  test('is completed again at its planned length', () => {
    expect(resizeSession(resizeSession(finished, 10), 25)).toEqual(finished);
  });
});
