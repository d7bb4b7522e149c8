import { View } from 'react-native';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { FieldError } from '../FieldError';
import { useTaskErrorMessage } from '../hooks/useTaskErrorMessage';
import { EntryChip } from './EntryChip';

/** The title as it will be saved, and a chip for each recognised token. */
export const EntryPreview = ({ entry, hasDismissedTokens, onDismissToken }) => {
  const errorMessage = useTaskErrorMessage(entry);
  const hasPreview =
    entry.tokens.length > 0 || hasDismissedTokens || errorMessage;
  if (entry.title === '' || !hasPreview) {
    return null;
  }
  return (
    <View className="px-4 pb-2">
      <Divider />
      <AppText variant="button" className="pb-1 pt-3" numberOfLines={3}>
        {entry.title}
      </AppText>
      <FieldError message={errorMessage} className="pb-1" />
      <View className="flex-row flex-wrap gap-x-1.5">
        {entry.tokens.map(token => (
          <EntryChip
            key={token.type}
            token={token}
            entry={entry}
            onDismiss={onDismissToken}
          />
        ))}
      </View>
    </View>
  );
};
