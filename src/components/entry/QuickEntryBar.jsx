import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { memo, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppTextInput } from '../AppTextInput';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { applyExample, createDraft, dismissToken, setDraftText } from './draft';
import { EntryPreview } from './EntryPreview';
import { useAnnounceEntry } from './useAnnounceEntry';
import { useBlurOnKeyboardHide } from './useBlurOnKeyboardHide';
import { useEntryParser } from './useEntryParser';
import { useSaveEntry } from './useSaveEntry';

const SubmitButton = ({ onPress }) => {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('entry.submit')}
      className="h-touch w-touch items-center justify-center"
      onPress={onPress}
    >
      <View className="h-10 w-10 items-center justify-center rounded-full bg-primary">
        <Icon icon={faArrowUp} tone="on-primary" />
      </View>
    </Touchable>
  );
};

/**
 * Holds its own draft, so a keystroke renders nothing outside it. Its `ref` has
 * `focusInput(exampleText?)`. Props other than `placeholder` and `onSaved(task)`
 * are the list's defaults; see ListDefaults.
 */
export const QuickEntryBar = memo(props => {
  const { ref, placeholder, onSaved, ...listDefaults } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [draft, setDraft] = useState(createDraft);
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef(null);
  const submittedDraft = useRef(null);
  const parseEntry = useEntryParser(listDefaults);
  const saveEntry = useSaveEntry(parseEntry);
  const announceEntry = useAnnounceEntry(listDefaults.categoryId ?? null);
  const entry = parseEntry(draft);
  useBlurOnKeyboardHide(inputRef);

  useImperativeHandle(ref, () => ({
    focusInput(exampleText) {
      if (exampleText) {
        setDraft(current => applyExample(current, exampleText));
      }
      inputRef.current.focus();
    },
  }));

  const submitDraft = async () => {
    if (entry.title === '') {
      inputRef.current.blur();
      return;
    }
    if (submittedDraft.current === draft) {
      return;
    }
    submittedDraft.current = draft;
    const task = await saveEntry(draft);
    if (task) {
      setDraft(createDraft());
      (onSaved ?? announceEntry)(task);
    } else {
      submittedDraft.current = null;
    }
    if (navigation.isFocused()) {
      inputRef.current?.focus();
    }
  };

  return (
    <Card
      className={`border-2 ${isFocused ? 'border-primary' : 'border-card'}`}
    >
      <View className="flex-row items-center gap-3 pl-4 pr-1">
        <Icon icon={faPlus} size={15} tone="primary" />
        <AppTextInput
          ref={inputRef}
          label={t('entry.label')}
          placeholder={placeholder}
          value={draft.text}
          className="min-h-[52px] flex-1 py-2 text-input"
          autoCapitalize="none"
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={text =>
            setDraft(current => setDraftText(current, text))
          }
          onSubmitEditing={submitDraft}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        {entry.title !== '' && <SubmitButton onPress={submitDraft} />}
      </View>
      <EntryPreview
        entry={entry}
        hasDismissedTokens={draft.dismissedTokens.length > 0}
        onDismissToken={token => setDraft(dismissToken(draft, token))}
      />
    </Card>
  );
});
