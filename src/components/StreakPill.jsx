import { faFire } from '@fortawesome/free-solid-svg-icons/faFire';
import { formatCount } from '../utils/formatting';
import { Pill } from './Pill';

export const StreakPill = ({ streak }) => (
  <Pill icon={faFire} tone="streak" label={formatCount(streak)} />
);
