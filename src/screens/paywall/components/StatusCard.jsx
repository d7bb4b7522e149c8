import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useAnnouncement } from '../../../components/forms/useAnnouncement';
import { IconTile } from '../../../components/IconTile';
import { useTheme } from '../../../context/ThemeContext';
import { OFFER_HEIGHT_CLASS } from './PlanCard';

/** Replaces the plan cards, and announces its text. Without `icon` it shows a spinner. */
export const StatusCard = ({ icon, tone, title, message }) => {
  const { colors } = useTheme();
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card className={`${OFFER_HEIGHT_CLASS} flex-row items-center gap-3 p-4`}>
      {icon ? (
        <IconTile icon={icon} tone={tone} />
      ) : (
        <View className="w-9">
          <ActivityIndicator aria-hidden color={colors.primary} />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText tone="foreground-muted">{message}</AppText>
      </View>
    </Card>
  );
};
