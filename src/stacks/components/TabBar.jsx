import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useKeyboardInset } from '../../components/hooks/useKeyboardInset';
import { useTabBarLayout } from '../../components/hooks/useTabBarLayout';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { TAB_BAR } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

const ICON_BY_ROUTE = {
  Today: faCalendarCheck,
  Lists: faLayerGroup,
  Focus: faStopwatch,
  Stats: faChartSimple,
};

const styles = StyleSheet.create({ frame: { pointerEvents: 'box-none' } });

const TabButton = ({ routeName, isSelected, onPress }) => {
  const { t } = useTranslation();
  const tone = isSelected ? 'primary' : 'foreground-muted';
  return (
    <Touchable
      // iOS has no tab trait, so VoiceOver would not announce a control.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={isSelected}
      testID={`tab-${routeName}`}
      className="flex-1 items-center justify-center gap-1"
      onPress={onPress}
    >
      <Icon icon={ICON_BY_ROUTE[routeName]} size={20} tone={tone} />
      <AppText variant="tag" tone={tone} maxFontSizeMultiplier={1.3}>
        {t(`tabs.${routeName}`)}
      </AppText>
    </Touchable>
  );
};

export const TabBar = ({ state, navigation }) => {
  const { t } = useTranslation();
  const { scheme, shadows } = useTheme();
  const { bottomMargin } = useTabBarLayout();
  const entryRequestCount = useRef(0);
  if (useKeyboardInset() > 0) {
    return null;
  }

  const selectedRoute = state.routes[state.index];
  const isHandledByScreen = (type, route) =>
    navigation.emit({ type, target: route.key, canPreventDefault: true })
      .defaultPrevented;

  const selectTab = route => {
    if (!isHandledByScreen('tabPress', route) && route !== selectedRoute) {
      navigation.navigate(route.name);
    }
  };

  const openEntryBar = () => {
    if (!isHandledByScreen('addPress', selectedRoute)) {
      entryRequestCount.current += 1;
      navigation.navigate('Today', {
        entryRequestId: entryRequestCount.current,
      });
    }
  };

  return (
    <View
      className="absolute bottom-0 w-full max-w-[480px] self-center pt-3.5"
      style={[
        styles.frame,
        { paddingHorizontal: TAB_BAR.sideMargin, paddingBottom: bottomMargin },
      ]}
    >
      <View
        role="tablist"
        className={`flex-row rounded-full border bg-card px-2 ${scheme === 'dark' ? 'border-border' : 'border-card'}`}
        style={[shadows.floating, { height: TAB_BAR.height }]}
      >
        {state.routes.map((route, index) => (
          <View
            key={route.key}
            className={`flex-1 ${index === 2 ? 'ml-[68px]' : ''}`}
          >
            <TabButton
              routeName={route.name}
              isSelected={route === selectedRoute}
              onPress={() => selectTab(route)}
            />
          </View>
        ))}
      </View>
      <Touchable
        aria-label={t('tabs.add')}
        className="absolute top-0 h-16 w-16 items-center justify-center self-center rounded-full border-4 border-card bg-primary"
        onPress={openEntryBar}
      >
        <Icon icon={faPlus} size={20} tone="on-primary" />
      </Touchable>
    </View>
  );
};
