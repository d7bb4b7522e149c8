import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useDismissOverlays } from '../overlays/useDismissOverlays';

function getTabParams({ listName, categoryId }) {
  if (listName === 'today') {
    return { screen: 'Today' };
  }
  const route =
    listName === 'category'
      ? { screen: 'CategoryList', params: { categoryId } }
      : { screen: 'FixedList', params: { listName } };
  return { screen: 'Lists', params: { ...route, initial: false, pop: true } };
}

/** Returns `openList(list)`, which also works after the caller has unmounted. */
export function useOpenList() {
  const container = useContext(NavigationContainerRefContext);
  const dismissOverlays = useDismissOverlays();
  return async list => {
    if (await dismissOverlays()) {
      container.navigate('Tabs', getTabParams(list), { pop: true });
    }
  };
}
