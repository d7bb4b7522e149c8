import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FOCUS_PRESET_MINUTES } from '../../constants/limits';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const PresetChip = ({ label, isSelected, ...touchableProps }) => {
  const { shadows } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      className={`min-h-touch min-w-touch grow items-center justify-center rounded-full border px-1.5 ${isSelected ? 'border-focus bg-focus-surface' : 'border-card bg-card'}`}
      style={shadows.card}
      {...touchableProps}
    >
      <AppText variant="section" tone={isSelected ? 'focus' : 'foreground'}>
        {label}
      </AppText>
    </Touchable>
  );
};

/** The preset lengths, and a Custom chip when `onCustomPress` is given. */
export const FocusPresets = ({ minutes, onChange, onCustomPress }) => {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('focus.length')}
      className="flex-row flex-wrap gap-2"
    >
      {FOCUS_PRESET_MINUTES.map(preset => (
        <PresetChip
          key={preset}
          label={preset}
          aria-label={t('focus.minutes', { count: preset })}
          isSelected={preset === minutes}
          onPress={() => onChange(preset)}
        />
      ))}
      {onCustomPress && (
        <PresetChip
          label={t('focus.custom')}
          isSelected={!FOCUS_PRESET_MINUTES.includes(minutes)}
          onPress={onCustomPress}
        />
      )}
    </View>
  );
};
