import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useAnnouncement } from '../../../components/forms/useAnnouncement';
import { IconTile } from '../../../components/IconTile';
import { useTheme } from '../../../context/ThemeContext';
import { OFFER_HEIGHT_CLASS } from './PlanCard';
import { useHasLargeText } from '../../../components/layout/useHasLargeText';

/** Replaces the plan cards, and announces its text. Without `icon` it shows a spinner. */
export const StatusCard = ({ icon, tone, title, message }) => {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card
      className={`${OFFER_HEIGHT_CLASS} gap-3 p-4 ${hasLargeText ? '' : 'flex-row items-center'}`}
    >
      {icon ? (
        <IconTile icon={icon} tone={tone} />
      ) : (
        <View className="w-9">
          <ActivityIndicator aria-hidden color={colors.primary} />
        </View>
      )}
      <View className="shrink gap-0.5">
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText tone="foreground-muted">{message}</AppText>
      </View>
    </Card>
  );
};
