import * as v from 'valibot';
import { THEMES, WEEK_STARTS } from '../../constants/app';
import { defineRecord } from './defineRecord';
import { focusMinutesSchema, timestampSchema } from './fieldSchemas';

/**
 * The first four fields are the preferences, which a backup carries and Erase
 * resets. The others belong to the device and its store account.
 * @typedef {object} Settings
 * @property {0 | 1} weekStart 0 is Sunday
 * @property {number} defaultFocusMin
 * @property {boolean} remindersOn
 * @property {'system' | 'light' | 'dark'} theme
 * @property {boolean} premiumActive
 * @property {string | null} premiumExpiresAt a timestamp
 * @property {'week' | 'year' | null} premiumPlan
 * @property {{plan: string, requestedAt: string} | null} [premiumPendingPurchase]
 *   a purchase that awaits approval or payment
 */

const planSchema = v.picklist(['week', 'year']);

const preferenceFields = {
  weekStart: v.picklist(WEEK_STARTS),
  defaultFocusMin: focusMinutesSchema,
  remindersOn: v.boolean(),
  theme: v.picklist(THEMES),
};

export const preferencesRecord = defineRecord(preferenceFields);

export const settingsRecord = defineRecord({
  ...preferenceFields,
  premiumActive: v.optional(v.boolean()),
  premiumExpiresAt: v.nullish(v.string()),
  premiumPlan: v.nullish(planSchema),
  premiumPendingPurchase: v.nullish(
    v.object({ plan: planSchema, requestedAt: timestampSchema }),
  ),
});
