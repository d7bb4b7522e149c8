import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';

const BENEFITS = [
  { feature: 'habits', icon: faRepeat, tone: 'streak' },
  { feature: 'longRanges', icon: faChartSimple, tone: 'primary' },
  { feature: 'categories', icon: faLayerGroup, tone: 'focus' },
  { feature: 'backup', icon: faBoxArchive, tone: 'danger' },
];

export const BenefitList = ({ isCompact }) => {
  const { t } = useTranslation();
  return (
    <Card className={isCompact ? 'gap-1.5 px-4 py-3' : 'gap-3 p-4'}>
      {BENEFITS.map(({ feature, icon, tone }) => (
        <View key={feature} className="flex-row items-center gap-3">
          <IconTile icon={icon} tone={tone} size={isCompact ? 28 : 36} />
          <AppText variant="row" className="flex-1">
            {t(`paywall.benefits.${feature}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
};
