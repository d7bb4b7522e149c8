import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { useHasLargeText } from './hooks/useHasLargeText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** @param {{value, label: string, icon?, accessibilityLabel?: string}[]} options */
export const SegmentedControl = ({ label, options, value, onChange }) => {
  const { shadows } = useTheme();
  // A minimum width evens out the segments, and a longer label still fits.
  const rowWidthClass = options.length > 3 ? 'min-w-[22%]' : 'min-w-[31%]';
  const widthClass = useHasLargeText() ? 'min-w-[50%]' : rowWidthClass;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-control bg-card p-1"
      style={shadows.card}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'on-primary' : 'foreground-muted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel}
            hitSlop={{ top: 4, bottom: 4 }}
            className={`min-h-10 grow ${widthClass} flex-row items-center justify-center gap-1.5 rounded-tile px-2 ${isSelected ? 'bg-primary' : 'bg-card'}`}
            onPress={() => onChange(option.value)}
          >
            {option.icon && <Icon icon={option.icon} size={11} tone={tone} />}
            <AppText variant="control" tone={tone}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};
