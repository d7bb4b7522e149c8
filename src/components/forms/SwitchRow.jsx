import { Switch } from 'react-native';
import { useSingleTap } from '../../context/DoubleTapContext';
import { useTheme } from '../../context/ThemeContext';
import { StaticRow } from '../ListRow';

/** Disabled, the row's text stays readable. */
export const SwitchRow = ({ isOn, disabled, onChange, ...rowProps }) => {
  const { colors } = useTheme();
  const toggleSwitch = useSingleTap(() => onChange(!isOn));
  return (
    <StaticRow
      accessory={
        <Switch
          aria-label={rowProps.label}
          value={isOn}
          disabled={disabled}
          trackColor={{ false: colors.outline, true: colors.primary }}
          ios_backgroundColor={colors.outline}
          thumbColor={colors.thumb}
          // The preview reads this instead of thumbColor while the switch is on.
          activeThumbColor={colors.thumb}
          onValueChange={() => toggleSwitch()}
        />
      }
      {...rowProps}
    />
  );
};
