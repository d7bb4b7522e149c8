import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ProgressRing } from '../../../components/ProgressRing';

export const DayProgressRing = ({ completedCount, totalCount }) => {
  const { t } = useTranslation();
  if (totalCount === 0) {
    return null;
  }
  return (
    <ProgressRing
      progress={completedCount / totalCount}
      size={46}
      strokeWidth={4.5}
      label={t('today.progress', {
        completed: completedCount,
        total: totalCount,
      })}
    >
      <AppText variant="tag" maxFontSizeMultiplier={1}>
        {completedCount}/{totalCount}
      </AppText>
    </ProgressRing>
  );
};
