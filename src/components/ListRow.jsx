import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { View } from 'react-native';
import { AppText } from './AppText';
import { useHasLargeText } from './hooks/useHasLargeText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ROW_CLASSES = 'min-h-row flex-row items-center gap-3 px-4 py-2';

const RowContent = ({
  icon,
  iconTone,
  leading,
  label,
  caption,
  tone,
  value,
  accessory,
}) => {
  const hasLargeText = useHasLargeText();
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
          <AppText variant="row" tone={tone} numberOfLines={2}>
            {label}
          </AppText>
          {caption && (
            <AppText variant="caption" tone="foreground-muted">
              {caption}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText
            tone="foreground-muted"
            className="max-w-full"
            numberOfLines={1}
          >
            {value}
          </AppText>
        )}
      </View>
      {accessory}
    </>
  );
};

/** A row that is not a control itself. */
export const StaticRow = contentProps => (
  <View className={ROW_CLASSES}>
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
  accessory,
  hasChevron = true,
  className = '',
  ...touchableProps
}) => (
  <Touchable className={`${ROW_CLASSES} ${className}`} {...touchableProps}>
    <RowContent
      {...{ icon, iconTone, leading, label, caption, tone, value, accessory }}
    />
    {hasChevron && <Icon icon={faChevronRight} size={12} tone="outline" />}
  </Touchable>
);
