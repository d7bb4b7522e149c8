import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { listWeekdays } from '../../../utils/dates';
import { formatWeekday } from '../../../utils/formatting';

export const WeekdayPicker = ({ weekdays, onChange }) => {
  const { weekStart } = useFormatOptions();

  const toggleWeekday = weekday =>
    onChange(
      weekdays.includes(weekday)
        ? weekdays.filter(day => day !== weekday)
        : [...weekdays, weekday],
    );

  return (
    <View className="flex-row items-center justify-between gap-1">
      {listWeekdays(weekStart).map(weekday => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, 'long')}
            aria-checked={isSelected}
            hitSlop={{ top: 6, bottom: 6, left: 2, right: 2 }}
            className={`aspect-square w-touch shrink items-center justify-center rounded-full border ${isSelected ? 'border-primary bg-primary-surface' : 'border-card-muted bg-card-muted'}`}
            onPress={() => toggleWeekday(weekday)}
          >
            <AppText
              variant="control"
              tone={isSelected ? 'primary' : 'foreground-muted'}
              maxFontSizeMultiplier={1.5}
            >
              {formatWeekday(weekday, 'narrow')}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};
