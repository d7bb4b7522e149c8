import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { AppTextInput } from './AppTextInput';
import { FieldError } from './FieldError';

/** A text input with its label above and its error below. */
export const TextField = ({ label, error, ...inputProps }) => {
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = isFocused ? 'border-primary' : 'border-border';
  return (
    <View className="gap-2">
      <AppText aria-hidden variant="section" className="px-1">
        {label}
      </AppText>
      <View
        className={`rounded-control border-2 bg-card px-4 ${error ? 'border-danger' : borderClass}`}
      >
        <AppTextInput
          label={label}
          className="min-h-12 py-2 text-input"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
      </View>
      <FieldError message={error} className="px-1" />
    </View>
  );
};
