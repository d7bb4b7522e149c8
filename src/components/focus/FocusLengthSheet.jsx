import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isValidFocusLength } from '../../domain/focus/session';
import { Button } from '../Button';
import { useTextField } from '../forms/useTextField';
import { Sheet } from '../overlays/Sheet';
import { FocusPresets } from './FocusPresets';
import { MinutesField } from './MinutesField';

/** Closes with the chosen number of minutes. */
export const FocusLengthSheet = ({
  title,
  minutes,
  hasPresets = false,
  onClose,
}) => {
  const { t } = useTranslation();
  const { text, setError, fieldProps } = useTextField(String(minutes));

  const submitLength = () => {
    const typedMinutes = Number(text);
    if (isValidFocusLength(typedMinutes)) {
      onClose(typedMinutes);
    } else {
      setError(t('errors.focusLengthInvalid'));
    }
  };

  return (
    <Sheet title={title} onDismiss={onClose}>
      <View className="gap-4">
        {hasPresets && <FocusPresets minutes={minutes} onChange={onClose} />}
        <MinutesField
          {...fieldProps}
          autoFocus={!hasPresets}
          onSubmitEditing={submitLength}
        />
        <Button
          label={t('focus.setLength')}
          tone="focus"
          onPress={submitLength}
        />
      </View>
    </Sheet>
  );
};
