import { usePresentOverlay } from '../../context/OverlayContext';
import { CategorySheet } from './CategorySheet';
import { useFeatureGate } from '../premium/useFeatureGate';

/** Returns a function that resolves to the new category, or to undefined. */
export function useCreateCategory() {
  const requestFeature = useFeatureGate();
  const presentOverlay = usePresentOverlay();
  return async () => {
    const isAllowed = await requestFeature('categories');
    return isAllowed
      ? (await presentOverlay(CategorySheet))?.category
      : undefined;
  };
}
