import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';

/** Takes the place, and the height, of the plan cards. */
export const StatusCard = ({ icon, tone, title, message }) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Card className="min-h-[112px] flex-row items-center gap-3 p-4">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText tone="foreground-muted">{message}</AppText>
      </View>
    </Card>
  );
};
