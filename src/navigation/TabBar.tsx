import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { Row } from '../components/common/Layout';
import { Touchable } from '../components/common/Touchable';
import { COMPACT_MAX_FONT_SCALE } from '../constants/typography';
import { useNavigator } from '../hooks/useNavigator';
import { createStylesHook } from '../hooks/useTheme';

import { LogFoodButton } from './LogFoodButton';
import type { TabParamList } from './routeParams';

type TabName = keyof TabParamList | 'Plan';

const TAB_ICONS: Record<TabName, IconName> = {
  Home: 'home-variant',
  Log: 'book-open-variant',
  Plan: 'calendar-month',
  Profile: 'account',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigator = useNavigator();
  const activeRoute = state.routes[state.index];
  const viewedDate =
    activeRoute?.name === 'Log' ? (activeRoute.params as TabParamList['Log'])?.date : undefined;

  function selectTab(name: TabName): void {
    // The planner is a sheet over the active tab.
    if (name === 'Plan') {
      navigator.navigate('Plan');
    } else {
      navigation.navigate(name);
    }
  }

  function renderTab(name: TabName): ReactElement {
    const isSelected = activeRoute?.name === name;
    const tone = isSelected ? 'action' : 'textMuted';
    return (
      <Touchable
        role="tab"
        aria-label={t(`tabs.${name}`)}
        aria-selected={isSelected}
        onPress={() => selectTab(name)}
        style={styles.tab}
      >
        <Icon name={TAB_ICONS[name]} tone={tone} />
        <AppText
          variant="caption"
          weight={isSelected ? 'bold' : 'regular'}
          tone={tone}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {t(`tabs.${name}`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Row testID="tab-bar" align="flex-start" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {renderTab('Home')}
      {renderTab('Log')}
      <LogFoodButton viewedDate={viewedDate} />
      {renderTab('Plan')}
      {renderTab('Profile')}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.bar },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: 56 },
}));
