import * as v from 'valibot';
import { defineRecord } from './defineRecord';
import {
  createIntegerSchema,
  focusMinutesSchema,
  idSchema,
  timestampSchema,
} from './fieldSchemas';

/**
 * A session is live while it is running or paused, and finished afterwards.
 * @typedef {object} FocusSession
 * @property {string} id
 * @property {string | null} taskId
 * @property {number} plannedMinutes
 * @property {string} startedAt a timestamp
 * @property {string | null} endedAt a timestamp once the session is finished
 * @property {number} activeSeconds while running, the total at the last pause
 * @property {'running' | 'paused' | 'completed' | 'stopped'} state
 * @property {string} [endsAt] a timestamp, present while running
 * @property {string} [pausedAt] a timestamp, present while paused
 * @property {boolean} [showsCompletion] true until its completion view closes
 */

function findConflict(session) {
  if (session.activeSeconds > session.plannedMinutes * 60) {
    return 'activeSeconds';
  }
  if (session.state === 'running') {
    return session.endsAt === undefined ? 'endsAt' : null;
  }
  return session.state !== 'paused' && session.endedAt === null
    ? 'endedAt'
    : null;
}

function isSimpleFinishedSession(session) {
  return (
    (session.state === 'completed' || session.state === 'stopped') &&
    typeof session.id === 'string' &&
    typeof session.plannedMinutes === 'number' &&
    typeof session.activeSeconds === 'number' &&
    typeof session.startedAt === 'string' &&
    typeof session.endedAt === 'string' &&
    (session.taskId === null || typeof session.taskId === 'string') &&
    session.endsAt === undefined &&
    session.pausedAt === undefined &&
    session.showsCompletion === undefined
  );
}

export const focusSessionRecord = defineRecord(
  {
    id: idSchema,
    taskId: v.nullable(v.string()),
    plannedMinutes: focusMinutesSchema,
    startedAt: timestampSchema,
    endedAt: v.nullable(timestampSchema),
    activeSeconds: createIntegerSchema(0),
    state: v.picklist(['running', 'paused', 'completed', 'stopped']),
    endsAt: v.optional(timestampSchema),
    pausedAt: v.optional(timestampSchema),
    showsCompletion: v.optional(v.boolean()),
  },
  { findConflict, hasCommonShape: isSimpleFinishedSession },
);

/**
 * The break after a session. It is stored only while it runs.
 * @typedef {object} FocusBreak
 * @property {string} endsAt a timestamp
 */

export const focusBreakRecord = defineRecord({ endsAt: timestampSchema });
