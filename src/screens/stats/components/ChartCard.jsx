import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { joinPhrases } from '../headings';
import { MetricLine } from './MetricLine';

/** @param {Heading} heading headings.js */
export const ChartCard = ({ testID, heading, accessory, children }) => (
  <Card testID={testID} className="p-4">
    <View className="flex-row flex-wrap items-start justify-between gap-x-2">
      <View accessible role="heading" className="shrink grow basis-40">
        <AppText variant="caption" tone="foreground-muted">
          {joinPhrases(heading.title, heading.scope)}
        </AppText>
        <MetricLine value={heading.value} detail={heading.detail} />
      </View>
      {accessory}
    </View>
    {children}
  </Card>
);
