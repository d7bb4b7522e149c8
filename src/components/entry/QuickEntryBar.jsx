import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { useNavigation } from '@react-navigation/native';
import { memo, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToastCommands } from '../../context/ToastContext';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { useAnnounceDestination } from '../tasks/useAnnounceDestination';
import { Touchable } from '../Touchable';
import { applyExample, createDraft, dismissToken, setDraftText } from './draft';
import { EntryInput } from './EntryInput';
import { EntryPreview } from './EntryPreview';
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
 * `focusInput(exampleText?)`. The props other than `placeholder` are ListDefaults.
 */
export const QuickEntryBar = memo(({ ref, placeholder, ...listDefaults }) => {
  const navigation = useNavigation();
  const [draft, setDraft] = useState(createDraft);
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef(null);
  const submittedDraft = useRef(null);
  const parseEntry = useEntryParser(listDefaults);
  const saveEntry = useSaveEntry(parseEntry);
  const { announceAdded } = useAnnounceDestination();
  const { hideNotice } = useToastCommands();
  const entry = parseEntry(draft);
  const changeText = text => setDraft(current => setDraftText(current, text));

  useImperativeHandle(ref, () => ({
    focusInput(exampleText) {
      if (exampleText) {
        setDraft(current => applyExample(current, exampleText));
      }
      inputRef.current.focus();
    },
  }));

  const submitDraft = async () => {
    // Two Returns can arrive before the emptied draft renders.
    if (entry.title === '' || submittedDraft.current === draft) {
      return;
    }
    submittedDraft.current = draft;
    // The previous line's toast would be read as the result of this one.
    hideNotice();
    const task = await saveEntry(draft);
    if (task) {
      setDraft(createDraft());
      announceAdded(task);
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
      <View className="flex-row items-center pr-1">
        <EntryInput
          ref={inputRef}
          placeholder={placeholder}
          value={draft.text}
          onChangeText={changeText}
          onSubmit={submitDraft}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        {entry.title !== '' && <SubmitButton onPress={submitDraft} />}
      </View>
      <EntryPreview
        draft={draft}
        entry={entry}
        onDismissToken={token => setDraft(dismissToken(draft, token))}
        onChangeText={changeText}
      />
    </Card>
  );
});
