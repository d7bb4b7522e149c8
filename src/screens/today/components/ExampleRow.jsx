import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { AppText } from '../../../components/AppText';
import { createDraft } from '../../../components/entry/draft';
import { getTokenTone } from '../../../components/entry/tokenTones';
import { useEntryParser } from '../../../components/entry/useEntryParser';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';

/** An example line whose tokens follow its title, each in its chip's colour. */
export const ExampleRow = ({ text, onPress }) => {
  const parseEntry = useEntryParser();
  const entry = parseEntry(createDraft(text));
  return (
    <Touchable
      className="min-h-[50px] flex-row items-center gap-3 px-4 py-2"
      onPress={onPress}
    >
      <AppText className="flex-1">
        {entry.title}
        {entry.tokens.map(token => (
          <AppText
            key={token.type}
            variant="section"
            tone={getTokenTone(token, entry)}
          >
            {` ${token.text}`}
          </AppText>
        ))}
      </AppText>
      <Icon icon={faPlus} size={13} tone="outline" />
    </Touchable>
  );
};
