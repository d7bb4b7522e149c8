import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { RECURRENCE_UNITS } from '../../../constants/app';
import { useFormatOptions } from '../../../context/useFormatOptions';
import {
  getMinimumInterval,
  listLaterOccurrenceDates,
} from '../../../domain/tasks/recurrence';
import { formatDate } from '../../../utils/formatting';

const StepButton = buttonProps => (
  <View className="rounded-full bg-card-muted">
    <IconButton isPlain isRepeatable {...buttonProps} />
  </View>
);

/** @param {{unit: string, interval: number}} value */
export const IntervalPicker = ({ value, onChange }) => {
  const { t } = useTranslation();
  const { unit, interval } = value;
  return (
    <View className="gap-2.5 px-4 pb-3">
      <View className="flex-row items-center gap-1">
        <AppText variant="row" tone="foreground-muted" className="flex-1">
          {t('editor.every')}
        </AppText>
        <StepButton
          icon={faMinus}
          label={t('editor.decreaseInterval')}
          disabled={interval <= getMinimumInterval(unit)}
          onPress={() => onChange({ unit, interval: interval - 1 })}
        />
        <AppText
          variant="heading"
          aria-live="polite"
          className="min-w-10 text-center"
        >
          {interval}
        </AppText>
        <StepButton
          icon={faPlus}
          label={t('editor.increaseInterval')}
          onPress={() => onChange({ unit, interval: interval + 1 })}
        />
      </View>
      <SegmentedControl
        variant="neutral"
        label={t('editor.unit')}
        options={RECURRENCE_UNITS.map(name => ({
          value: name,
          label: t(`editor.units.${name}`),
        }))}
        value={unit}
        onChange={nextUnit =>
          onChange({
            unit: nextUnit,
            interval: Math.max(interval, getMinimumInterval(nextUnit)),
          })
        }
      />
    </View>
  );
};

/** The first dates of a repeating `task`: "Jan 11, then Jan 25 and Feb 8". */
export const SeriesDates = ({ task }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const { dueDate, recurrence } = task;
  const [first, second, third] = [
    dueDate,
    ...listLaterOccurrenceDates(task, recurrence.anchorDate, 2),
  ].map(date => formatDate(date, 'short', formatOptions));
  return (
    third && (
      <AppText variant="caption" tone="foreground-muted" className="px-4 pb-4">
        {t('editor.seriesDates', { first, second, third })}
      </AppText>
    )
  );
};
