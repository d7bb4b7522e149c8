import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/forms/FieldError';
import { OptionRow } from '../../../components/overlays/OptionRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { RowGroup } from '../../../components/RowGroup';
import { useAppState } from '../../../context/StoreContext';
import { isHabit } from '../../../domain/habits/schedule';
import { getLaterDate, getWeekday } from '../../../utils/dates';
import { IntervalPicker, SeriesDates } from './IntervalPicker';
import { WeekdayPicker } from './WeekdayPicker';

const DEFAULT_CUSTOM_INTERVAL = { unit: 'week', interval: 2 };
const HABIT_OPTIONS = ['daily', 'weekdays', 'weekly'];
const TASK_OPTIONS = ['month', 'year', 'custom'];

function findOption({ repeatRule, recurrence }) {
  if (!recurrence) {
    return repeatRule;
  }
  return recurrence.interval === 1 ? recurrence.unit : 'custom';
}

function createRepeatFields(option, weekdays, customInterval) {
  if (!TASK_OPTIONS.includes(option)) {
    return { repeatRule: option, repeatDays: weekdays, recurrence: null };
  }
  const recurrence =
    option === 'custom' ? customInterval : { unit: option, interval: 1 };
  return { repeatRule: 'none', repeatDays: [], recurrence };
}

function listInitialWeekdays(draft, today) {
  return draft.repeatDays.length > 0
    ? draft.repeatDays
    : [getWeekday(getLaterDate(draft.dueDate ?? today, today))];
}

const OptionGroup = ({ title, caption, children }) => (
  <>
    <View className="px-1 pb-2 pt-4">
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      <AppText variant="caption" tone="foreground-muted">
        {caption}
      </AppText>
    </View>
    <RowGroup dividerClassName="ml-4">{children}</RowGroup>
  </>
);

/**
 * Closes with the repeat fields of a task.
 * @param previewRepeat returns the task as it would be saved with given fields
 */
export const RepeatSheet = ({
  draft,
  isSavedHabit,
  previewRepeat,
  onClose,
}) => {
  const { t } = useTranslation();
  const today = useAppState(state => state.today);
  const [option, setOption] = useState(findOption(draft));
  const [weekdays, setWeekdays] = useState(listInitialWeekdays(draft, today));
  const [customInterval, setCustomInterval] = useState(
    findOption(draft) === 'custom'
      ? { unit: draft.recurrence.unit, interval: draft.recurrence.interval }
      : DEFAULT_CUSTOM_INTERVAL,
  );
  const fields = createRepeatFields(option, weekdays, customInterval);
  const preview = previewRepeat(fields);
  const lacksWeekday = option === 'weekly' && weekdays.length === 0;

  const renderOption = name => {
    const isSelected = name === option;
    return (
      <View key={name}>
        <OptionRow
          label={t(`editor.repeatOptions.${name}`)}
          isSelected={isSelected}
          onPress={() => setOption(name)}
        />
        {isSelected && name === 'weekly' && (
          <View className="gap-2 px-3 pb-3">
            <WeekdayPicker weekdays={weekdays} onChange={setWeekdays} />
            <FieldError
              className="px-1"
              message={lacksWeekday && t('errors.repeatDaysEmpty')}
            />
          </View>
        )}
        {isSelected && name === 'custom' && (
          <IntervalPicker value={customInterval} onChange={setCustomInterval} />
        )}
        {isSelected && preview.recurrence && <SeriesDates task={preview} />}
        {isSelected && isSavedHabit && !isHabit(preview) && (
          <AppText
            variant="caption"
            tone="foreground-muted"
            className="px-4 pb-4"
          >
            {t('editor.pauseHint')}
          </AppText>
        )}
      </View>
    );
  };

  return (
    <Sheet
      isFullHeight
      title={t('editor.repeat')}
      action={
        <Button
          label={t('editor.done')}
          size="small"
          disabled={lacksWeekday}
          onPress={() => onClose(fields)}
        />
      }
      onDismiss={onClose}
    >
      <View role="radiogroup" aria-label={t('editor.repeat')}>
        <RowGroup>{renderOption('none')}</RowGroup>
        <OptionGroup
          title={t('editor.asHabit')}
          caption={t('editor.asHabitCaption')}
        >
          {HABIT_OPTIONS.map(renderOption)}
        </OptionGroup>
        <OptionGroup
          title={t('editor.asTask')}
          caption={t('editor.asTaskCaption')}
        >
          {TASK_OPTIONS.map(renderOption)}
        </OptionGroup>
      </View>
    </Sheet>
  );
};
