import { useTranslation } from 'react-i18next';
import { FieldError } from '../../../components/FieldError';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { REPEAT_RULES } from '../../../constants/app';
import { useAppState } from '../../../context/StoreContext';
import { getNewStartDate } from '../../../domain/tasks/editTask';
import { getWeekday } from '../../../utils/dates';
import { WeekdayPicker } from './WeekdayPicker';

export const RepeatField = ({ draft, savedDays, error, onChange }) => {
  const { t } = useTranslation();
  const today = useAppState(state => state.today);

  const selectRule = repeatRule => {
    if (repeatRule !== draft.repeatRule) {
      const firstWeekday = getWeekday(getNewStartDate(draft, today));
      onChange({
        repeatRule,
        repeatDays: savedDays.length > 0 ? savedDays : [firstWeekday],
      });
    }
  };

  return (
    <>
      <SectionHeader title={t('editor.repeat')} />
      <SegmentedControl
        label={t('editor.repeat')}
        options={REPEAT_RULES.map(value => ({
          value,
          label: t(`editor.repeatRules.${value}`),
        }))}
        value={draft.repeatRule}
        onChange={selectRule}
      />
      {draft.repeatRule === 'weekly' && (
        <WeekdayPicker
          weekdays={draft.repeatDays}
          onChange={repeatDays => onChange({ repeatDays })}
        />
      )}
      <FieldError message={error} className="px-1 pt-2" />
    </>
  );
};
