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

function useRowClasses() {
  const hasLargeText = useHasLargeText();
  const heightClasses =
    useContext(IsCompactContext) && !hasLargeText
      ? 'min-h-12 py-1'
      : 'min-h-row py-2';
  return `flex-row items-center gap-3 px-4 ${heightClasses}`;
}

const RowContent = ({
  icon,
  iconTone,
  leading,
  label,
  caption,
  tone,
  value,
  valueColor,
  accessory,
}) => {
  const hasLargeText = useHasLargeText();
  const lineCount = useTitleLineCount();
  return (
    <>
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
    </>
  );
};

/** A row that is not a control itself. */
export const StaticRow = contentProps => (
  <View className={useRowClasses()}>
    <RowContent {...contentProps} />
  </View>
);

/**
 * A tappable row: `icon` or `leading`, a label, a `value` text, an `accessory`
 * element and a chevron.
 */
export const ListRow = ({
  icon,
  iconTone,
  leading,
  label,
  caption,
  tone,
  value,
  valueColor,
  accessory,
  hasChevron = true,
  className = '',
  ...touchableProps
}) => (
  <Touchable className={`${useRowClasses()} ${className}`} {...touchableProps}>
    <RowContent
      {...{
        icon,
        iconTone,
        leading,
        label,
        caption,
        tone,
        value,
        valueColor,
        accessory,
      }}
    />
    {hasChevron && <Icon icon={faChevronRight} size={12} tone="outline" />}
  </Touchable>
);
