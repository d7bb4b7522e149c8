import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ChoiceChip } from '../../../components/forms/ChoiceChip';
import { StaticRow } from '../../../components/ListRow';
import { PRIORITIES } from '../../../constants/app';
import { PRIORITY_TONES } from '../../../constants/tokens';
import { ChipRow } from './ChipRow';

// In a narrower window, the four chips share a row only without their icons.
const MIN_WIDTH_FOR_ICONS = 360;

export const PriorityField = ({ draft, onChange }) => {
  const { t } = useTranslation();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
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
