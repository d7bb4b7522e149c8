import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, BarFontScale } from '../../../components/AppText';
import { useAnnouncement } from '../../../components/forms/useAnnouncement';
import { IconButton } from '../../../components/IconButton';
import { useIsNarrowWindow } from '../../../components/layout/useIsNarrowWindow';
import { joinPhrases } from '../headings';

// React Native measures a sticky header at its unpinned position, above the
// touch, and would cancel the press at the first movement (react-native#51763).
const PRESS_RETENTION_OFFSET = { bottom: Infinity };

const ArrowButton = ({ isEnabled, ...buttonProps }) => (
  <IconButton
    isPlain
    isRepeatable
    tone={isEnabled ? 'primary' : 'outline'}
    disabled={!isEnabled}
    pressRetentionOffset={PRESS_RETENTION_OFFSET}
    {...buttonProps}
  />
);

/**
 * `pageIndex` counts back from the present, which is page 0. A page change
 * announces `title`, without `titlePrefix`.
 */
export const Pager = ({
  title,
  titlePrefix,
  previousLabel,
  nextLabel,
  pageIndex,
  hasEarlierPage,
  className,
  onChange,
}) => {
  const [hasPaged, setHasPaged] = useState(false);
  const hasPrefix = !useIsNarrowWindow();
  useAnnouncement(hasPaged ? title : null);

  const changePage = index => {
    setHasPaged(true);
    onChange(index);
  };

  return (
    <View className={`-mx-2.5 flex-row items-center ${className}`}>
      <ArrowButton
        icon={faChevronLeft}
        label={previousLabel}
        isEnabled={hasEarlierPage}
        onPress={() => changePage(pageIndex + 1)}
      />
      <BarFontScale>
        <AppText
          role="heading"
          variant="section"
          className="flex-1 text-center"
        >
          {joinPhrases(hasPrefix && titlePrefix, title)}
        </AppText>
      </BarFontScale>
      <ArrowButton
        icon={faChevronRight}
        label={nextLabel}
        isEnabled={pageIndex > 0}
        onPress={() => changePage(pageIndex - 1)}
      />
    </View>
  );
};
