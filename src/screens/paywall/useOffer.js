import { useCallback, useEffect, useState } from 'react';
import { useActions } from '../../context/StoreContext';

const PERIOD_ORDER = ['year', 'week'];

function sortPlans(plans) {
  return PERIOD_ORDER.flatMap(period =>
    plans.filter(plan => plan.period === period),
  );
}

/**
 * Loads the store's plans and purchases the selected one. `status` is
 * 'loading', 'ready', 'purchasing', 'pending' or 'unavailable'.
 */
export function useOffer() {
  const actions = useActions();
  const [status, setStatus] = useState('loading');
  const [plans, setPlans] = useState([]);
  const [selectedPlanId, selectPlan] = useState(null);
  const selectedPlan =
    plans.find(({ id }) => id === selectedPlanId) ?? plans[0];

  const loadPlans = useCallback(async () => {
    setStatus('loading');
    const loadedPlans = sortPlans((await actions.loadPlans()).plans ?? []);
    setPlans(loadedPlans);
    setStatus(loadedPlans.length > 0 ? 'ready' : 'unavailable');
  }, [actions]);

  useEffect(() => {
    loadPlans();
  }, [loadPlans]);

  async function purchasePlan() {
    setStatus('purchasing');
    const { outcome, error } = await actions.purchasePlan(selectedPlan.id);
    if (error === 'storeUnavailable') {
      setStatus('unavailable');
    } else {
      setStatus(outcome === 'pending' ? 'pending' : 'ready');
    }
  }

  return { status, plans, selectedPlan, selectPlan, loadPlans, purchasePlan };
}
