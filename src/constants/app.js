export const APP_VERSION = '1.1.0';

/** Version of the stored data and of the backup format. */
export const FORMAT_VERSION = 2;

export const THEMES = ['system', 'light', 'dark'];
export const REPEAT_RULES = ['none', 'daily', 'weekdays', 'weekly'];
export const RECURRENCE_UNITS = ['day', 'week', 'month', 'year'];
export const PRIORITIES = [0, 1, 2, 3];
export const WEEK_STARTS = [1, 0];
