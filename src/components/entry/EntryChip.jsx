import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faHashtag } from '@fortawesome/free-solid-svg-icons/faHashtag';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { useFormatOptions } from '../../context/useFormatOptions';
import { findById } from '../../utils/collections';
import {
  formatRelativeDate,
  formatRepeat,
  formatTime,
} from '../../utils/formatting';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { Touchable } from '../Touchable';
import { getTokenTone } from './tokenTones';

const ICON_BY_TYPE = {
  date: faCalendarDay,
  time: faClock,
  priority: faFlag,
  category: faHashtag,
  repeat: faRepeat,
};

const CHIP_ENTRANCE = FadeIn.duration(DURATIONS_MS.fade);

const styles = StyleSheet.create({ chip: { maxWidth: '100%' } });

/** A date or a time that has no token of its own shows in the other's chip. */
function formatDueLabel(type, entry, formatOptions) {
  const isShown = shownType =>
    shownType === type || !entry.tokens.some(token => token.type === shownType);
  return [
    isShown('date') &&
      entry.dueDate &&
      formatRelativeDate(entry.dueDate, formatOptions),
    isShown('time') &&
      entry.dueTime &&
      formatTime(entry.dueTime, formatOptions),
  ]
    .filter(Boolean)
    .join(', ');
}

function useChipLabel({ type }, entry) {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const category = useAppState(state =>
    findById(state.categories, entry.categoryId),
  );
  switch (type) {
    case 'priority':
      return t(`priority.${entry.priority}`);
    case 'category':
      return (
        category?.name ??
        t('entry.newCategoryChip', { name: entry.newCategoryName })
      );
    case 'repeat':
      return formatRepeat(entry, formatOptions);
    default:
      return formatDueLabel(type, entry, formatOptions);
  }
}

export const EntryChip = ({ token, entry, onDismiss }) => {
  const { t } = useTranslation();
  const label = useChipLabel(token, entry);
  const tone = getTokenTone(token, entry);
  return (
    <Animated.View entering={CHIP_ENTRANCE} style={styles.chip}>
      <Touchable
        aria-label={t('entry.removeChip', { name: label })}
        className="min-h-touch justify-center"
        onPress={() => onDismiss(token)}
      >
        <Pill
          icon={ICON_BY_TYPE[token.type]}
          label={label}
          tone={tone}
          className="min-h-[34px]"
        >
          <Icon icon={faXmark} size={10} tone={tone} />
        </Pill>
      </Touchable>
    </Animated.View>
  );
};
