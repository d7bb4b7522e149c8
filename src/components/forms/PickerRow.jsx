import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useFormatOptions } from '../../context/useFormatOptions';

/**
 * A row that opens the system's picker. `onClear` adds a clear button, and
 * `renderShortcuts(closePicker)` adds other ways to set the value.
 */
export const PickerRow = ({
  mode,
  instant,
  minimumInstant,
  clearLabel,
  renderShortcuts,
  onPick,
  onClear,
  ...rowProps
}) => {
  const { DateTimePicker } = useServices();
  const { scheme, colors } = useTheme();
  const { uses24HourClock, weekStart } = useFormatOptions();
  const [isOpen, setIsOpen] = useState(false);

  const togglePicker = () => {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  };

  // Another row can clear the value too, as Date does with Time.
  const isClearable = Boolean(onClear);
  useEffect(() => {
    if (!isClearable) {
      setIsOpen(false);
    }
  }, [isClearable]);

  return (
    <View>
      <View className="flex-row items-center">
        <ListRow
          className="flex-1"
          aria-expanded={isOpen}
          hasChevron={!onClear}
          onPress={togglePicker}
          {...rowProps}
        />
        {onClear && (
          <View className="-ml-5">
            <IconButton
              isPlain
              icon={faXmark}
              tone="outline"
              label={clearLabel}
              onPress={onClear}
            />
          </View>
        )}
      </View>
      {renderShortcuts?.(() => setIsOpen(false))}
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={instant}
          minimumDate={minimumInstant}
          colorScheme={scheme}
          accentColor={colors.primary}
          uses24HourClock={uses24HourClock}
          weekStart={weekStart}
          onChange={onPick}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
};
