import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ProgressRing } from '../../../components/ProgressRing';

export const DayProgressRing = ({ completedCount, plannedCount }) => {
  const { t } = useTranslation();
  if (plannedCount === 0) {
    return null;
  }
  return (
    <ProgressRing
      progress={completedCount / plannedCount}
      size={46}
      strokeWidth={4.5}
      label={t('today.progress', {
        completed: completedCount,
        planned: plannedCount,
      })}
    >
      <AppText variant="tag" maxFontSizeMultiplier={1}>
        {completedCount}/{plannedCount}
      </AppText>
    </ProgressRing>
  );
};
