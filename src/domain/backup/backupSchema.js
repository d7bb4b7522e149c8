import * as v from 'valibot';
import { isLiveSession } from '../focus/session';
import { categoryRecord } from '../records/category';
import { timestampSchema } from '../records/fieldSchemas';
import { focusSessionRecord } from '../records/focusSession';
import { habitCheckRecord } from '../records/habitCheck';
import { preferencesRecord } from '../records/settings';
import { taskRecord } from '../records/task';

export const BACKUP_APP_ID = 'sorrel';

// parseBackup drops a live session, so its other fields do not matter.
const sessionSchema = v.lazy(session =>
  session && isLiveSession(session) ? v.any() : focusSessionRecord.schema,
);

/** Unknown fields, and with them the premium settings, are left out. */
export const backupSchema = v.object({
  exportedAt: timestampSchema,
  tasks: v.array(taskRecord.schema),
  habitChecks: v.array(habitCheckRecord.schema),
  categories: v.array(categoryRecord.schema),
  focusSessions: v.array(sessionSchema),
  settings: preferencesRecord.schema,
});
