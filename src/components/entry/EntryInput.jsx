import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Platform,
  Pressable,
  useWindowDimensions,
  View,
} from 'react-native';
import { TYPE_SCALE } from '../../constants/tokens';
import { MAX_FONT_SCALE } from '../AppText';
import { AppTextInput } from '../forms/AppTextInput';
import { Icon } from '../Icon';

const MAX_LINE_COUNT = 3;
const [, LINE_HEIGHT] = TYPE_SCALE.row;
const LINE_BREAKS_PATTERN = /[\r\n\u2028\u2029]+/g;

/**
 * Android's Back hides the keyboard but leaves the input focused, and `focus()`
 * on a focused input does not show the keyboard again.
 */
function useBlurOnKeyboardHide(inputRef) {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidHide', () =>
      inputRef.current?.blur(),
    );
    return () => subscription.remove();
  }, [inputRef]);
}

/** One logical line that wraps: Return calls `onSubmit`, and pasted line breaks become spaces. */
export const EntryInput = ({
  ref,
  value,
  onChangeText,
  onSubmit,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  useBlurOnKeyboardHide(ref);

  const handleChangeText = text => {
    // A keyboard may deliver Return in a multiline input as text, with no submit event.
    if (text.includes('\n') && text.replace('\n', '') === value) {
      onSubmit();
    } else {
      onChangeText(text.replace(LINE_BREAKS_PATTERN, ' '));
    }
  };

  // The padding is outside the input, so scrolled text is clipped between lines.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      className="min-h-field flex-1 flex-row items-center gap-3 py-2.5 pl-4 pr-2"
      onPress={() => ref.current.focus()}
    >
      <Icon icon={faPlus} size={15} tone="primary" />
      <View
        className="flex-1"
        style={{ maxHeight: MAX_LINE_COUNT * LINE_HEIGHT * fontScale }}
      >
        <AppTextInput
          ref={ref}
          label={t('entry.label')}
          value={value}
          className="shrink py-0 text-row"
          multiline
          autoCapitalize="none"
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={handleChangeText}
          onSubmitEditing={onSubmit}
          {...inputProps}
        />
      </View>
    </Pressable>
  );
};
