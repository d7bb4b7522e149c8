import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { formatCount } from '../../../utils/formatting';

// At large text sizes the counts wrap under the label and stay in columns.
const CountRow = ({ label, current, incoming, isHeader, ...viewProps }) => (
  <View className="flex-row flex-wrap items-center py-0.5" {...viewProps}>
    <AppText className="grow">{label}</AppText>
    <View className="ml-auto flex-row">
      <AppText
        variant={isHeader ? 'caption' : 'body'}
        tone="foreground-muted"
        className="pl-2 text-right"
      >
        {current}
      </AppText>
      <AppText
        variant={isHeader ? 'label' : 'section'}
        className="min-w-16 pl-3 text-right"
      >
        {incoming}
      </AppText>
    </View>
  </View>
);

/** Compares two results of countRecords. */
export const CountTable = ({ currentCounts, incomingCounts }) => {
  const { t } = useTranslation();
  const rows = Object.keys(incomingCounts).map(key => ({
    label: t(`backup.preview.counts.${key}`),
    current: formatCount(currentCounts[key]),
    incoming: formatCount(incomingCounts[key]),
  }));
  return (
    <View className="rounded-control bg-card-muted px-3.5 py-2">
      <CountRow
        aria-hidden
        isHeader
        current={t('backup.preview.current')}
        incoming={t('backup.preview.incoming')}
      />
      {rows.map(row => (
        <CountRow
          key={row.label}
          accessible
          role="group"
          aria-label={t('backup.preview.row', row)}
          {...row}
        />
      ))}
    </View>
  );
};
