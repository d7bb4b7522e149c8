import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { useHasLargeText, useTitleLineCount } from './layout/useHasLargeText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** True inside a form or a short window, where rows and controls are lower. */
export const IsCompactContext = createContext(false);

const Row = ({
  Container,
  icon,
  iconTone,
  leading,
  label,
  caption,
  tone,
  value,
  valueColor,
  accessory,
  hasChevron,
  className = '',
  ...containerProps
}) => {
  const hasLargeText = useHasLargeText();
  const lineCount = useTitleLineCount();
  const isCompact = useContext(IsCompactContext) && !hasLargeText;
  const heightClasses = isCompact ? 'min-h-12 py-1' : 'min-h-row py-2';
  return (
    <Container
      className={`flex-row items-center gap-3 px-4 ${heightClasses} ${className}`}
      {...containerProps}
    >
      {icon && !hasLargeText && (
        <View className="w-icon items-center">
          <Icon icon={icon} tone={iconTone ?? tone ?? 'foreground-muted'} />
        </View>
      )}
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <AppText variant="row" tone={tone} numberOfLines={lineCount}>
            {label}
          </AppText>
          {caption && (
            <AppText variant="caption" tone="foreground-muted">
              {caption}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <View className="max-w-full flex-row items-center gap-1.5">
            {valueColor && <ColorDot color={valueColor} />}
            <AppText
              tone="foreground-muted"
              className="shrink"
              numberOfLines={hasLargeText ? 2 : 1}
            >
              {value}
            </AppText>
          </View>
        )}
      </View>
      {accessory}
      {hasChevron && <Icon icon={faChevronRight} size={12} tone="outline" />}
    </Container>
  );
};

/**
 * A tappable row: `icon` or `leading`, a label, a `value` text, an `accessory`
 * element and a chevron.
 */
export const ListRow = ({ hasChevron = true, ...rowProps }) => (
  <Row Container={Touchable} hasChevron={hasChevron} {...rowProps} />
);

/** A row that is not a control itself. */
export const StaticRow = rowProps => <Row Container={View} {...rowProps} />;
