import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EdgeFade } from '../../components/layout/EdgeFade';
import { useKeyboardInset } from '../../components/layout/useKeyboardInset';
import { useTabBarLayout } from '../../components/layout/useTabBarLayout';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { TAB_BAR } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { TabButton } from './TabButton';

// The add button sits in a gap before this tab.
const CENTER_GAP_INDEX = 2;

const styles = StyleSheet.create({ frame: { pointerEvents: 'box-none' } });

export const TabBar = ({ state, navigation }) => {
  const { t } = useTranslation();
  const { scheme, shadows } = useTheme();
  const { bottomMargin, clearance } = useTabBarLayout();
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
      navigation.navigate('Today', {
        shouldFocusEntry: true,
      });
    }
  };

  return (
    <>
      <EdgeFade edge="bottom" height={clearance} opaqueShare={0.45} />
      <View
        className="absolute bottom-0 w-full max-w-md self-center pt-3.5"
        style={[
          styles.frame,
          {
            paddingHorizontal: TAB_BAR.sideMargin,
            paddingBottom: bottomMargin,
          },
        ]}
      >
        <View
          role="tablist"
          className={`flex-row rounded-full border bg-card px-2 ${scheme === 'dark' ? 'border-border' : 'border-card'}`}
          style={[shadows.floating, { height: TAB_BAR.height }]}
        >
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              routeName={route.name}
              isSelected={route === selectedRoute}
              className={index === CENTER_GAP_INDEX ? 'ml-16' : ''}
              onPress={() => selectTab(route)}
            />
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
    </>
  );
};
