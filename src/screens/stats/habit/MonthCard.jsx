import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { listWeekdays } from '../../../utils/dates';
import { formatDate, formatWeekday } from '../../../utils/formatting';
import {
  formatDayOfMonth,
  formatMonth,
} from '../../../utils/statisticsFormatting';
import { MAX_CHART_FONT_SCALE } from '../charts/AxisLabel';
import { HabitLegend } from '../components/HabitLegend';
import { Pager } from '../components/Pager';

const PLAIN_DAY = {
  className: 'bg-card',
  tone: 'foreground-muted',
  variant: 'caption',
};
const APPEARANCE_BY_STATUS = {
  done: { className: 'bg-primary', tone: 'on-primary', variant: 'label' },
  missed: { className: 'bg-border', tone: 'foreground', variant: 'caption' },
  pending: {
    className: 'border-2 border-primary',
    tone: 'primary',
    variant: 'label',
  },
  unscheduled: PLAIN_DAY,
  future: PLAIN_DAY,
};

const DayCircle = ({ day: { date, status }, formatOptions }) => {
  const { t } = useTranslation();
  const { className, tone, variant } = APPEARANCE_BY_STATUS[status];
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(date, 'long', formatOptions)}, ${t(`stats.habits.statuses.${status}`)}`}
      className={`aspect-square w-[88%] max-h-10 max-w-10 items-center justify-center rounded-full ${className}`}
    >
      <AppText
        variant={variant}
        tone={tone}
        maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
      >
        {formatDayOfMonth(date)}
      </AppText>
    </View>
  );
};

export const MonthCard = ({ calendar, pageIndex, onChangePage }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  return (
    <Card testID="month-card" className="gap-1.5 p-4">
      <Pager
        title={formatMonth(calendar.startDate, 'long')}
        previousLabel={t('habitHistory.previousMonth')}
        nextLabel={t('habitHistory.nextMonth')}
        pageIndex={pageIndex}
        hasEarlierPage={calendar.hasEarlierPage}
        className="-mb-1 -mt-2"
        onChange={onChangePage}
      />
      <View aria-hidden className="flex-row">
        {listWeekdays(formatOptions.weekStart).map(weekday => (
          <AppText
            key={weekday}
            variant="tag"
            tone="foreground-muted"
            className="flex-1 text-center"
          >
            {formatWeekday(weekday, 'narrow')}
          </AppText>
        ))}
      </View>
      {calendar.weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((day, dayIndex) => (
            <View key={dayIndex} className="flex-1 items-center">
              {day && <DayCircle day={day} formatOptions={formatOptions} />}
            </View>
          ))}
        </View>
      ))}
      <HabitLegend statuses={['done', 'missed', 'pending']} />
    </Card>
  );
};
