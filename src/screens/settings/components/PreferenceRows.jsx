import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faCalendarWeek } from '@fortawesome/free-solid-svg-icons/faCalendarWeek';
import { faCircleHalfStroke } from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { faSun } from '@fortawesome/free-solid-svg-icons/faSun';
import { useTranslation } from 'react-i18next';
import { FocusLengthSheet } from '../../../components/focus/FocusLengthSheet';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { THEMES, WEEK_STARTS } from '../../../constants/app';
import { usePresentOverlay } from '../../../context/OverlayContext';
import { useActions, useAppState } from '../../../context/StoreContext';
import { formatWeekday } from '../../../utils/formatting';

const THEME_ICONS = { system: faCircleHalfStroke, light: faSun, dark: faMoon };

export const PreferenceRows = () => {
  const { t } = useTranslation();
  const presentOverlay = usePresentOverlay();
  const { updateSettings } = useActions();
  const { weekStart, defaultFocusMin, remindersOn, theme } = useAppState(
    state => state.settings,
  );

  const chooseSetting = async (name, SheetComponent, sheetProps) => {
    const value = await presentOverlay(SheetComponent, sheetProps);
    if (value !== undefined) {
      updateSettings({ [name]: value });
    }
  };

  const chooseWeekStart = () =>
    chooseSetting('weekStart', OptionSheet, {
      title: t('settings.weekStart'),
      value: weekStart,
      options: WEEK_STARTS.map(value => ({
        value,
        label: formatWeekday(value, 'long'),
      })),
    });

  const chooseFocusLength = () =>
    chooseSetting('defaultFocusMin', FocusLengthSheet, {
      title: t('settings.focusLength'),
      minutes: defaultFocusMin,
      hasPresets: true,
    });

  const chooseTheme = () =>
    chooseSetting('theme', OptionSheet, {
      title: t('settings.theme'),
      value: theme,
      options: THEMES.map(value => ({
        value,
        label: t(`settings.themes.${value}`),
        icon: THEME_ICONS[value],
      })),
    });

  return (
    <>
      <SectionHeader title={t('settings.preferences')} />
      <RowGroup>
        <ListRow
          icon={faCalendarWeek}
          label={t('settings.weekStart')}
          value={formatWeekday(weekStart, 'long')}
          onPress={chooseWeekStart}
        />
        <ListRow
          icon={faStopwatch}
          label={t('settings.focusLength')}
          value={t('duration.length', { count: defaultFocusMin })}
          onPress={chooseFocusLength}
        />
        <SwitchRow
          icon={faBell}
          label={t('settings.reminders')}
          isOn={remindersOn}
          onChange={isOn => updateSettings({ remindersOn: isOn })}
        />
        <ListRow
          icon={faCircleHalfStroke}
          label={t('settings.theme')}
          value={t(`settings.themes.${theme}`)}
          onPress={chooseTheme}
        />
      </RowGroup>
    </>
  );
};
