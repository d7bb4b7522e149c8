import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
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
}) => (
  <View className={`-mx-2.5 flex-row items-center ${className}`}>
    <IconButton
      isPlain
      icon={faChevronLeft}
      label={previousLabel}
      tone={hasEarlierPage ? 'primary' : 'outline'}
      disabled={!hasEarlierPage}
      onPress={() => onChange(pageIndex + 1)}
    />
    <AppText
      role="heading"
      aria-live="polite"
      variant="section"
      className="flex-1 text-center"
    >
      {title}
    </AppText>
    <IconButton
      isPlain
      icon={faChevronRight}
      label={nextLabel}
      tone={pageIndex > 0 ? 'primary' : 'outline'}
      disabled={pageIndex === 0}
      onPress={() => onChange(pageIndex - 1)}
    />
  </View>
);
