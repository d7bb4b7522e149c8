/** The subscription product ids in App Store Connect and the Play Console. */
export const PERIOD_BY_PLAN_ID = {
  'app.sorrel.tasks.premium.weekly': 'week',
  'app.sorrel.tasks.premium.yearly': 'year',
};

export const PLAN_IDS = Object.keys(PERIOD_BY_PLAN_ID);

export const INACTIVE_STATUS = { active: false, plan: null, expiresAt: null };
