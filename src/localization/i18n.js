import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import data from './en/data.json';
import entry from './en/entry.json';
import focus from './en/focus.json';
import habits from './en/habits.json';
import lists from './en/lists.json';
import reminders from './en/reminders.json';
import shared from './en/shared.json';
import stats from './en/stats.json';

const en = {
  ...data,
  ...entry,
  ...focus,
  ...habits,
  ...lists,
  ...reminders,
  ...shared,
  ...stats,
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders text as text, so HTML escaping would corrupt titles.
  interpolation: { escapeValue: false },
});
