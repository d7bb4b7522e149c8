import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { createAppStore } from '../store/createAppStore';
import { startSync } from '../store/sync/startSync';
import { useServices } from './ServicesContext';

const StoreContext = createContext(null);

export const StoreProvider = ({ store: existingStore, children }) => {
  const services = useServices();
  const [store] = useState(() => existingStore ?? createAppStore(services));

  useEffect(() => {
    // The state of a newer store is empty, so a sync would cancel its reminders.
    if (store.getState().isUpdateRequired) {
      return undefined;
    }
    const sync = startSync(store, services);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        sync.refresh();
      } else if (appState === 'background') {
        sync.suspend();
      }
    });
    return () => {
      subscription.remove();
      sync.stop();
    };
  }, [store, services]);

  return <StoreContext value={store}>{children}</StoreContext>;
};

/** For event handlers, which read the state without subscribing to it. */
export function useAppStore() {
  return useContext(StoreContext);
}

export function useAppState(selectValue) {
  return useStore(useAppStore(), selectValue);
}

export function useActions() {
  return useAppStore().actions;
}
