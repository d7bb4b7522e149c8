import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Sheet } from './overlays/Sheet';
import { RowGroup } from './RowGroup';

/** `page` is 'privacy' or 'terms'. */
export const LegalSheet = ({ page, onClose }) => {
  const { t } = useTranslation();
  const { title, summary, sections } = t(`legal.${page}`, {
    returnObjects: true,
  });
  return (
    <Sheet title={title} onDismiss={onClose}>
      <AppText variant="figure" className="px-1 pb-4 pt-1">
        {summary}
      </AppText>
      {/* Focusable, so that a hardware keyboard can scroll the text. */}
      <RowGroup tabIndex={0} dividerClassName="mx-4">
        {sections.map(section => (
          <View key={section.title} className="gap-1 px-4 py-3.5">
            <AppText role="heading" variant="section">
              {section.title}
            </AppText>
            <AppText tone="foreground-muted">{section.text}</AppText>
          </View>
        ))}
      </RowGroup>
    </Sheet>
  );
};
