export const MAX_TITLE_LENGTH = 200;
export const MAX_CATEGORY_NAME_LENGTH = 30;

export const FOCUS_PRESET_MINUTES = [15, 25, 45, 60];
export const DEFAULT_FOCUS_MINUTES = 25;
export const MIN_FOCUS_MINUTES = 1;
export const MAX_FOCUS_MINUTES = 180;
export const MIN_SAVED_FOCUS_SECONDS = 60;
export const BREAK_MINUTES = 5;

export const FREE_HABIT_LIMIT = 3;
export const FREE_CATEGORY_LIMIT = 5;

export const MAX_PENDING_NOTIFICATIONS = 60;
export const SNOOZE_MINUTES = 60;
export const MAX_BACKUP_MEGABYTES = 50;

export const TOAST_DURATION_MS = 5000;
export const NOTIFIER_TIMEOUT_MS = 5000;
export const BILLING_TIMEOUT_MS = 15000;

// Streaks and histories visit every day since a habit's start, and adding a day
// to a date must keep its year at four digits.
export const MIN_YEAR = 1900;
export const MAX_YEAR = 9998;
