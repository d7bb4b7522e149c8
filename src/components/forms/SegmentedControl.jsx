import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { useHasLargeText } from '../layout/useHasLargeText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

// Palette roles. A screen has at most one filled control.
const VARIANTS = {
  filled: { track: 'card', selected: 'primary', selectedText: 'on-primary' },
  neutral: {
    track: 'card-muted',
    selected: 'selected',
    selectedText: 'foreground',
  },
};

/** A minimum width evens out the segments, and a longer label still fits. */
function getWidthClass(optionCount, hasLargeText) {
  if (optionCount === 3) {
    return hasLargeText ? 'w-full py-1' : 'min-w-[31%]';
  }
  return hasLargeText || optionCount === 2 ? 'min-w-[48%]' : 'min-w-[22%]';
}

/**
 * `size` 'small' is as wide as its labels, for the header of a card. `trackTone`
 * replaces the track's colour where that is too close to the surface behind it.
 * @param {{value, label: string, icon?, accessibilityLabel?: string}[]} options
 */
export const SegmentedControl = ({
  label,
  options,
  value,
  variant = 'filled',
  size = 'large',
  trackTone = VARIANTS[variant].track,
  onChange,
}) => {
  const { colors, shadows } = useTheme();
  const { selected, selectedText } = VARIANTS[variant];
  const isSmall = size === 'small';
  const widthClass = getWidthClass(options.length, useHasLargeText());
  const sizeClasses = isSmall
    ? 'min-h-7 px-3'
    : `min-h-9 grow px-2 ${widthClass}`;
  const slop = isSmall ? 8 : 4;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-control p-1 ${isSmall ? '' : 'flex-wrap'}`}
      style={[
        { backgroundColor: colors[trackTone] },
        variant === 'filled' && shadows.card,
      ]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const tone = isSelected ? selectedText : 'foreground-muted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel}
            hitSlop={{ top: slop, bottom: slop }}
            className={`flex-row items-center justify-center gap-1.5 rounded-tile ${sizeClasses}`}
            style={
              isSelected && [
                shadows.card,
                { backgroundColor: colors[selected] },
              ]
            }
            onPress={() => onChange(option.value)}
          >
            {option.icon && <Icon icon={option.icon} size={11} tone={tone} />}
            <AppText variant={isSmall ? 'label' : 'control'} tone={tone}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};
