import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, BarFontScale } from '../../../components/AppText';
import { useAnnouncement } from '../../../components/forms/useAnnouncement';
import { IconButton } from '../../../components/IconButton';
import { joinPhrases } from '../headings';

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
  useAnnouncement(hasPaged ? title : null);

  const changePage = index => {
    setHasPaged(true);
    onChange(index);
  };

  return (
    <View className={`-mx-2.5 flex-row items-center ${className}`}>
      <IconButton
        isPlain
        isRepeatable
        icon={faChevronLeft}
        label={previousLabel}
        tone={hasEarlierPage ? 'primary' : 'outline'}
        disabled={!hasEarlierPage}
        onPress={() => changePage(pageIndex + 1)}
      />
      <BarFontScale>
        <AppText
          role="heading"
          variant="section"
          className="flex-1 text-center"
        >
          {joinPhrases(titlePrefix, title)}
        </AppText>
      </BarFontScale>
      <IconButton
        isPlain
        isRepeatable
        icon={faChevronRight}
        label={nextLabel}
        tone={pageIndex > 0 ? 'primary' : 'outline'}
        disabled={pageIndex === 0}
        onPress={() => changePage(pageIndex - 1)}
      />
    </View>
  );
};
