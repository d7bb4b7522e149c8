import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { useTranslation } from 'react-i18next';
import { useAppState } from '../../context/StoreContext';
import { findTimer, getTimerMode } from '../../domain/focus/timer';
import { formatCountdown } from '../../utils/formatting';
import { useTimerSeconds } from './useTimerSeconds';

const ICON_BY_MODE = { running: faStopwatch, paused: faPause, break: faMugHot };

/** @returns {?{icon, time, spokenLabel}} for the Focus tab; null without a timer */
export function useTabCountdown(isEnabled) {
  const { t } = useTranslation();
  const timer = useAppState(state => (isEnabled ? findTimer(state) : null));
  const seconds = useTimerSeconds(timer);
  if (!timer) {
    return null;
  }
  const mode = getTimerMode(timer);
  const time = formatCountdown(seconds);
  return {
    icon: ICON_BY_MODE[mode],
    time,
    spokenLabel: t(`focus.tab.${mode}`, { time }),
  };
}
