import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';
import { IconButton } from '../../../components/IconButton';

/** `pageIndex` counts back from the present, which is page 0. */
export const Pager = ({
  title,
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
        icon={faChevronLeft}
        label={previousLabel}
        tone={hasEarlierPage ? 'primary' : 'outline'}
        disabled={!hasEarlierPage}
        onPress={() => changePage(pageIndex + 1)}
      />
      <AppText role="heading" variant="section" className="flex-1 text-center">
        {title}
      </AppText>
      <IconButton
        isPlain
        icon={faChevronRight}
        label={nextLabel}
        tone={pageIndex > 0 ? 'primary' : 'outline'}
        disabled={pageIndex === 0}
        onPress={() => changePage(pageIndex - 1)}
      />
    </View>
  );
};
