import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Leaves a screen whose record was deleted, here or by an import or an erase. */
export function useGoBackWhen(isRecordMissing) {
  const navigation = useNavigation();
  useEffect(() => {
    if (isRecordMissing) {
      navigation.goBack();
    }
  }, [isRecordMissing, navigation]);
}
