import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { joinPhrases } from '../readings';
import { FigureLine } from './FigureLine';

/** @param {Reading} reading readings.js */
export const ChartCard = ({ testID, reading, accessory, children }) => (
  <Card testID={testID} className="p-4">
    <View className="flex-row flex-wrap items-start justify-between gap-x-2">
      <View accessible role="heading" className="shrink grow basis-40">
        <AppText variant="caption" tone="foreground-muted">
          {joinPhrases(reading.title, reading.scope)}
        </AppText>
        <FigureLine figure={reading.figure} detail={reading.detail} />
      </View>
      {accessory}
    </View>
    {children}
  </Card>
);
