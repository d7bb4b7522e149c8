import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faFileContract } from '@fortawesome/free-solid-svg-icons/faFileContract';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import { logError } from '../utils/logError';
import { AppText } from './AppText';
import { ListRow } from './ListRow';
import { Sheet } from './overlays/Sheet';
import { RowGroup } from './RowGroup';

const LinkRow = ({ url, ...rowProps }) => {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const openUrl = () =>
    Linking.openURL(url).catch(cause => {
      logError('openURL', cause);
      showToast({ message: t('legal.linkFailed', { url }), isError: true });
    });
  return <ListRow role="link" onPress={openUrl} {...rowProps} />;
};

/** `page` is 'privacy' or 'terms'. */
export const LegalSheet = ({ page, onClose }) => {
  const { t } = useTranslation();
  const { developerEmail, appleLicenseUrl } = useServices().releaseSettings;
  const { title, summary, sections } = t(`legal.${page}`, {
    returnObjects: true,
  });
  return (
    <Sheet title={title} onDismiss={onClose}>
      <AppText variant="headline" className="px-1 pb-4 pt-1">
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
        {page === 'terms' && Platform.OS !== 'android' && (
          <LinkRow
            icon={faFileContract}
            label={t('legal.appleLicense')}
            url={appleLicenseUrl}
          />
        )}
        {developerEmail !== '' && (
          <LinkRow
            icon={faEnvelope}
            label={t('legal.contact')}
            caption={developerEmail}
            url={`mailto:${developerEmail}`}
          />
        )}
      </RowGroup>
    </Sheet>
  );
};
