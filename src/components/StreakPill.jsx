import { faFire } from '@fortawesome/free-solid-svg-icons/faFire';
import { formatCount } from '../utils/formatting';
import { Pill } from './Pill';
import { BarFontScale } from './AppText';

/** Its font scale is limited, because it takes its width from the title beside it. */
export const StreakPill = ({ streak }) => (
  <BarFontScale>
    <Pill icon={faFire} tone="streak" label={formatCount(streak)} />
  </BarFontScale>
);
