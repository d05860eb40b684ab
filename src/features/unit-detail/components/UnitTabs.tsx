import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, startTransition, useEffect, useState, type ReactElement } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { UnitTabParams } from '../../../shared/navigation/routes';
import { useClock } from '../../../shared/utils/clock';
import { AuditsTab } from '../../audits';
import { BurnsTab } from '../../burns';
import { PlansTab } from '../../plans';
import { StewardshipTab } from '../../stewardship';
import { UnitWeather } from '../../weather';
import { UnitTabBar } from './UnitTabBar';

const Tab = createBottomTabNavigator<UnitTabParams>();

/** The hero and the tab bar already cover the device's insets. */
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** The other tabs render in the background once the screen's transition has ended. */
const PRELOAD_DELAY_MS = 350;

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <UnitTabBar {...props} />;
}

function renderTabLayout({ children }: { children: ReactElement }): ReactElement {
  return <SafeAreaInsetsContext value={NO_INSETS}>{children}</SafeAreaInsetsContext>;
}

export const UnitTabs = memo(({ unitId }: { unitId: string }): ReactElement => {
  const clock = useClock();
  const [isLazy, setIsLazy] = useState(true);
  useEffect(
    () => clock.setTimer(() => startTransition(() => setIsLazy(false)), PRELOAD_DELAY_MS),
    [clock],
  );
  return (
    <Tab.Navigator
      backBehavior="none"
      tabBar={renderTabBar}
      screenLayout={renderTabLayout}
      screenOptions={{ headerShown: false, lazy: isLazy }}
    >
      <Tab.Screen name="Plans">
        {() => <PlansTab unitId={unitId} header={<UnitWeather unitId={unitId} />} />}
      </Tab.Screen>
      <Tab.Screen name="Audits">{() => <AuditsTab unitId={unitId} />}</Tab.Screen>
      <Tab.Screen name="Burns">
        {() => <BurnsTab unitId={unitId} header={<UnitWeather unitId={unitId} />} />}
      </Tab.Screen>
      <Tab.Screen name="Stewardship">{() => <StewardshipTab unitId={unitId} />}</Tab.Screen>
    </Tab.Navigator>
  );
});
