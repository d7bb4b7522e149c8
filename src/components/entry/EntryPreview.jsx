import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppState } from '../../context/StoreContext';
import { useFormatOptions } from '../../context/useFormatOptions';
import { normalizeWhitespace } from '../../utils/text';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { FieldError } from '../forms/FieldError';
import { useTaskErrorMessage } from '../tasks/useTaskErrorMessage';
import { Icon } from '../Icon';
import { SuggestionChip, TokenChip } from './EntryChips';
import { formatSuggestionLabel, formatTokenLabel } from './formatChipLabel';
import { getTokenTone } from './tokenTones';
import { useHintAnnouncement } from './useHintAnnouncement';

const Notice = ({ message }) => (
  <View className="flex-row items-center gap-1.5 py-1.5">
    <Icon icon={faCircleInfo} size={12} tone="foreground-muted" />
    <AppText variant="caption" tone="foreground-muted" className="flex-1">
      {message}
    </AppText>
  </View>
);

function useChips(entry) {
  const { t } = useTranslation();
  const categories = useAppState(state => state.categories);
  const options = { ...useFormatOptions(), t, categories };
  return {
    tokens: entry.tokens.map(token => ({
      ...token,
      label: formatTokenLabel(token.type, entry, options),
    })),
    suggestions: entry.suggestions.map(suggestion => ({
      ...suggestion,
      label: formatSuggestionLabel(suggestion, entry, options),
      isAlternative:
        suggestion.kind !== 'category' &&
        entry.tokens.some(({ type }) => type === suggestion.kind),
    })),
  };
}

/** How the line of `draft` will be saved. It renders nothing for a plain title. */
export const EntryPreview = ({
  draft,
  entry,
  onDismissToken,
  onChangeText,
}) => {
  const { t } = useTranslation();
  const { tokens, suggestions } = useChips(entry);
  const errorMessage = useTaskErrorMessage(entry);
  const notice =
    entry.notice &&
    t(`entry.notices.${entry.notice}`, { context: entry.repeatRule });
  const suggestionSummary =
    suggestions.length > 0 &&
    t('entry.suggested', {
      names: suggestions.map(({ label }) => label).join('; '),
    });
  const hint = [notice, suggestionSummary].filter(Boolean).join(' ');
  useHintAnnouncement(hint, draft.text);

  const showsTitle =
    entry.title !== normalizeWhitespace(draft.text) ||
    draft.dismissedTokens.length > 0;
  const hasContent = showsTitle || tokens.length > 0 || hint || errorMessage;
  if (entry.title === '' || !hasContent) {
    return null;
  }
  return (
    <View className="px-4 pb-2">
      <Divider className="mb-1.5" />
      {showsTitle && (
        <AppText variant="button" className="pb-1 pt-1.5" numberOfLines={3}>
          {entry.title}
        </AppText>
      )}
      <FieldError message={errorMessage} className="py-1.5" />
      {notice && <Notice message={notice} />}
      <View className="flex-row flex-wrap gap-x-1.5">
        {tokens.map(token => (
          <TokenChip
            key={token.type}
            type={token.type}
            label={token.label}
            tone={getTokenTone(token, entry)}
            onPress={() => onDismissToken(token)}
          />
        ))}
        {/* Keyed by label, since `text` changes with every key and would restart the fade. */}
        {suggestions.map(({ kind, label, isAlternative, text }, index) => (
          <SuggestionChip
            key={`${index} ${label}`}
            kind={kind}
            label={label}
            isAlternative={isAlternative}
            onPress={() => onChangeText(text)}
          />
        ))}
      </View>
    </View>
  );
};
