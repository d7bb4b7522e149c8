import { useCallback } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAppStore } from '../../context/StoreContext';
import { parseQuickEntry } from '../../domain/quickEntry/parseQuickEntry';

/** Returns `parseEntry({ text, dismissedTokens })` for this instant and device. */
export function useEntryParser() {
  const { clock } = useServices();
  const store = useAppStore();
  return useCallback(
    ({ text, dismissedTokens }) => {
      const { locale, settings, categories } = store.getState();
      return parseQuickEntry(text, {
        now: clock.getNow(),
        dateOrder: locale.dateOrder,
        uses24HourClock: locale.uses24HourClock,
        weekStart: settings.weekStart,
        categories,
        dismissedTokens,
      });
    },
    [clock, store],
  );
}
