import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { joinPhrases } from '../headings';

/** @param {Heading} heading headings.js */
export const ChartCard = ({ testID, heading, accessory, children }) => (
  <Card testID={testID} className="p-4">
    <View className="flex-row flex-wrap items-start justify-between gap-x-2 gap-y-1">
      <View accessible role="heading" className="shrink grow basis-28">
        <AppText variant="caption" tone="foreground-muted">
          {joinPhrases(heading.title, heading.scope)}
        </AppText>
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <AppText variant="headline">{heading.value}</AppText>
          <AppText variant="caption" tone="foreground-muted" className="shrink">
            {heading.detail}
          </AppText>
        </View>
      </View>
      {accessory}
    </View>
    {children}
  </Card>
);

export const TitledCard = ({ testID, title, accessory, children }) => (
  <Card testID={testID} className="p-4">
    <View className="mb-3 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {accessory}
    </View>
    {children}
  </Card>
);

/** Replaces a card's chart when the chosen measure has no data. */
export const NoDataMessage = ({ children }) => (
  <AppText tone="foreground-muted" className="py-6 text-center">
    {children}
  </AppText>
);
