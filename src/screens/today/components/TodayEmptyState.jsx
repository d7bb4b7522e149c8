import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { createDraft } from '../../../components/entry/draft';
import { getTokenTone } from '../../../components/entry/tokenTones';
import { useEntryParser } from '../../../components/entry/useEntryParser';
import { Icon } from '../../../components/Icon';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { Touchable } from '../../../components/Touchable';

/** An example line whose tokens follow its title, each in its chip's colour. */
const ExampleRow = ({ text, onPress }) => {
  const parseEntry = useEntryParser();
  const entry = parseEntry(createDraft(text));
  return (
    <Touchable
      className="min-h-field flex-row items-center gap-3 px-4 py-2"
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

export const TodayEmptyState = ({ completedCount, onExamplePress }) => {
  const { t } = useTranslation();
  if (completedCount > 0) {
    return (
      <EmptyState
        icon={faCheck}
        title={t('today.doneTitle')}
        message={t('today.doneMessage', { count: completedCount })}
      />
    );
  }
  return (
    <View className="grow justify-center pb-8">
      <View>
        <EmptyState
          icon={faSeedling}
          title={t('today.emptyTitle')}
          message={t('today.emptyMessage')}
        />
      </View>
      <SectionHeader title={t('today.examplesTitle')} />
      <RowGroup dividerClassName="ml-4">
        {t('today.examples', { returnObjects: true }).map(text => (
          <ExampleRow
            key={text}
            text={text}
            onPress={() => onExamplePress(text)}
          />
        ))}
      </RowGroup>
    </View>
  );
};
