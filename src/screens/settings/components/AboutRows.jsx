import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { LegalSheet } from '../../../components/LegalSheet';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { APP_VERSION } from '../../../constants/app';
import { usePresentOverlay } from '../../../context/OverlayContext';

const ICON_BY_PAGE = { privacy: faShieldHalved, terms: faFileLines };

export const AboutRows = () => {
  const { t } = useTranslation();
  const presentOverlay = usePresentOverlay();
  return (
    <>
      <SectionHeader title={t('settings.about')} />
      <RowGroup>
        {Object.entries(ICON_BY_PAGE).map(([page, icon]) => (
          <ListRow
            key={page}
            icon={icon}
            label={t(`legal.${page}.title`)}
            onPress={() => presentOverlay(LegalSheet, { page })}
          />
        ))}
      </RowGroup>
      <AppText
        variant="caption"
        tone="foreground-muted"
        className="pt-5 text-center"
      >
        {t('settings.version', { version: APP_VERSION })}
      </AppText>
    </>
  );
};
