import { useCallback, useEffect, useState } from 'react';
import { useActions } from '../../context/StoreContext';

const PERIOD_ORDER = ['year', 'week'];

function sortPlans(plans) {
  return PERIOD_ORDER.flatMap(period =>
    plans.filter(plan => plan.period === period),
  );
}

/** The store's plans, yearly first. `plans` is empty while loading and after a failure. */
export function usePlans() {
  const actions = useActions();
  const [result, setResult] = useState(null);

  const loadPlans = useCallback(async () => {
    setResult(null);
    setResult(await actions.loadPlans());
  }, [actions]);

  useEffect(() => {
    loadPlans();
  }, [loadPlans]);

  return {
    plans: sortPlans(result?.plans ?? []),
    isLoading: result === null,
    isNetworkError: result?.isNetworkError,
    loadPlans,
  };
}
