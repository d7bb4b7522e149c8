import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useEntryFocus } from '../../components/entry/useEntryFocus';

/**
 * Refs for a list and its entry bar. While `entryRef` is attached and the screen
 * has focus, the tab bar's add button focuses that bar instead of opening Today.
 */
export function useListEntry() {
  const navigation = useNavigation();
  const { listRef, entryRef, focusEntry } = useEntryFocus();
  useFocusEffect(
    useCallback(
      () =>
        navigation.getParent().addListener('addPress', event => {
          if (entryRef.current) {
            event.preventDefault();
            focusEntry();
          }
        }),
      [entryRef, focusEntry, navigation],
    ),
  );
  return { listRef, entryRef };
}
