import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Touchable } from '../../../components/Touchable';
import { usePresentOverlay } from '../../../context/OverlayContext';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { formatDate } from '../../../utils/formatting';
import { DaySheet } from './DaySheet';

export const DayDetailsButton = ({ date, tone = 'primary' }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const presentOverlay = usePresentOverlay();
  return (
    <Touchable
      aria-label={t('stats.day.openLabel', {
        date: formatDate(date, 'long', formatOptions),
      })}
      className="min-h-touch"
      hitSlop={{ top: 8 }}
      onPress={() => presentOverlay(DaySheet, { date })}
    >
      <Pill label={t('stats.day.open')} tone={tone}>
        <Icon icon={faChevronRight} size={9} tone={tone} />
      </Pill>
    </Touchable>
  );
};
