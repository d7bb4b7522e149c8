import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faHashtag } from '@fortawesome/free-solid-svg-icons/faHashtag';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../constants/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { Touchable } from '../Touchable';

const ICON_BY_TYPE = {
  date: faCalendarDay,
  time: faClock,
  priority: faFlag,
  category: faHashtag,
  repeat: faRepeat,
  end: faCalendarCheck,
};

const CHIP_ENTRANCE = FadeIn.duration(DURATIONS_MS.fade);

const styles = StyleSheet.create({ chip: { maxWidth: '100%' } });

const ChipButton = props => (
  <Animated.View entering={CHIP_ENTRANCE} style={styles.chip}>
    <Touchable className="min-h-touch justify-center py-1" {...props} />
  </Animated.View>
);

export const TokenChip = ({ type, label, tone, onPress }) => {
  const { t } = useTranslation();
  return (
    <ChipButton
      aria-label={t('entry.removeChip', { name: label })}
      onPress={onPress}
    >
      <Pill
        icon={ICON_BY_TYPE[type]}
        label={label}
        tone={tone}
        className="min-h-chip"
      >
        <Icon icon={faXmark} size={10} tone={tone} />
      </Pill>
    </ChipButton>
  );
};

/** `isAlternative` marks a date or a time that would replace an applied one. */
export const SuggestionChip = ({ kind, label, isAlternative, onPress }) => {
  const { t } = useTranslation();
  return (
    <ChipButton
      aria-label={t('entry.useSuggestion', { name: label })}
      onPress={onPress}
    >
      <View className="min-h-chip flex-row items-center gap-1.5 rounded-card border border-dashed border-outline px-2.5 py-1">
        <Icon
          icon={isAlternative ? faRightLeft : ICON_BY_TYPE[kind]}
          size={12}
          tone="foreground-muted"
        />
        <AppText variant="label" className="shrink">
          {label}
        </AppText>
      </View>
    </ChipButton>
  );
};
