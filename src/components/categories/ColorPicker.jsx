import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORY_COLORS } from '../../constants/tokens';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { SectionHeader } from '../SectionHeader';
import { Touchable } from '../Touchable';

export const ColorPicker = ({ color, onChange }) => {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('category.color')} />
      <Card
        role="radiogroup"
        aria-label={t('category.color')}
        className="flex-row flex-wrap py-2"
      >
        {Object.entries(CATEGORY_COLORS).map(([name, value]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`category.colors.${name}`)}
            aria-checked={value === color}
            className="w-1/4 items-center py-2"
            onPress={() => onChange(value)}
          >
            <View
              className="h-10 w-10 items-center justify-center rounded-full"
              style={{ backgroundColor: value }}
            >
              {value === color && (
                <Icon icon={faCheck} size={18} tone="scrim" />
              )}
            </View>
          </Touchable>
        ))}
      </Card>
    </>
  );
};
