import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

const SELECTION_GAP = 4;

const STATUS_STYLES = {
  done: { className: 'bg-primary', tone: 'on-primary', variant: 'label' },
  skipped: { className: 'border border-outline' },
  missed: { className: 'bg-border' },
  pending: {
    className: 'border-primary',
    tone: 'foreground',
    variant: 'label',
  },
};

const styles = StyleSheet.create({
  slash: { transform: [{ rotate: '-45deg' }] },
});

/**
 * The picture of a habit's day: filled is done, a slash is skipped, grey is
 * missed, a ring is pending, and any other `status` is bare. Without a `label`
 * it is a dot. The control around it has the role and the spoken label.
 */
export const HabitDay = ({ status, label, size, isSelected = false }) => {
  const {
    className = '',
    tone = 'foreground-muted',
    variant = 'caption',
  } = STATUS_STYLES[status] ?? {};
  const selectionSize = size + 2 * SELECTION_GAP;
  const isDot = label === undefined;
  const ringClass = isDot ? 'border' : 'border-2';
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${className} ${status === 'pending' ? ringClass : ''}`}
      style={{ width: size, height: size }}
    >
      {isSelected && (
        <View
          className="absolute rounded-full border-2 border-foreground"
          style={{ width: selectionSize, height: selectionSize }}
        />
      )}
      {status === 'skipped' && (
        <View
          className="absolute h-px w-full bg-outline"
          style={styles.slash}
        />
      )}
      {isDot && className === '' && (
        <View className="h-1 w-1 rounded-full bg-border" />
      )}
      {!isDot && (
        <AppText variant={variant} tone={tone} maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      )}
    </View>
  );
};
