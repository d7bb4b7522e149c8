import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { ExampleRow } from './ExampleRow';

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
