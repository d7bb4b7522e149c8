import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceChip } from '../../../components/forms/ChoiceChip';
import { useIsNarrowWindow } from '../../../components/layout/useIsNarrowWindow';
import { StaticRow } from '../../../components/ListRow';
import { PRIORITIES } from '../../../constants/app';
import { PRIORITY_TONES } from '../../../constants/tokens';
import { ChipRow } from './ChipRow';

export const PriorityField = ({ draft, onChange }) => {
  const { t } = useTranslation();
  const hasIcons = !useIsNarrowWindow();
  return (
    <View>
      <StaticRow icon={faFlag} label={t('editor.priority')} />
      <ChipRow label={t('editor.priority')}>
        {PRIORITIES.map(priority => (
          <ChoiceChip
            key={priority}
            label={t(`priority.${priority}`)}
            {...(priority > 0 && {
              icon: hasIcons && faFlag,
              tone: PRIORITY_TONES[priority],
            })}
            isSelected={priority === draft.priority}
            onPress={() => onChange({ priority })}
          />
        ))}
      </ChipRow>
    </View>
  );
};
