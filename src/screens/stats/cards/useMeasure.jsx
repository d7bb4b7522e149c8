import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { formatCount, formatDuration } from '../../../utils/formatting';
import { createCountAxis, createDurationAxis } from '../charts/axes';

// Each key is the name of a field of Totals.
const MEASURES = {
  completedCount: {
    tone: 'primary',
    formatValue: formatCount,
    createAxis: createCountAxis,
  },
  focusSeconds: {
    tone: 'focus',
    formatValue: formatDuration,
    createAxis: createDurationAxis,
  },
};
const MEASURE_NAMES = Object.keys(MEASURES);

/**
 * A card's choice between completions and focus time, and its `control`. A
 * period opens on a measure with data: the last one chosen, if it has any.
 * @param {(name: string) => boolean} hasData
 */
export function useMeasure(cardTitle, periodKey, hasData) {
  const { t } = useTranslation();
  const [choice, setChoice] = useState({ name: MEASURE_NAMES[0] });
  const name =
    choice.periodKey === periodKey
      ? choice.name
      : ([choice.name, ...MEASURE_NAMES].find(hasData) ?? choice.name);
  const { formatValue } = MEASURES[name];
  return {
    ...MEASURES[name],
    name,
    hasData: hasData(name),
    formatTotal: value =>
      t(`stats.measures.${name}.total`, { total: formatValue(value) }),
    control: (
      <SegmentedControl
        variant="neutral"
        size="small"
        label={t('stats.measures.label', { card: cardTitle })}
        options={MEASURE_NAMES.map(value => ({
          value,
          label: t(`stats.measures.${value}.name`),
        }))}
        value={name}
        onChange={value => setChoice({ name: value, periodKey })}
      />
    ),
  };
}
