import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { InTabsContext } from '../navigation/go';
import { TABS } from '../navigation/panes';
import { useWide } from '../ui/theme';
import { useSettled } from './settled';
import { TabBar } from './TabBar';
import { TabScreen } from './TabScreen';

const Tab = createBottomTabNavigator();

export function Tabs() {
  const tabBarPosition = useWide() ? 'left' : 'bottom';
  const settled = useSettled();
  return (
    <InTabsContext value={true}>
      <Tab.Navigator
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, lazy: !settled, tabBarPosition }}
      >
        {TABS.map((tab) => (
          <Tab.Screen key={tab} name={tab} component={TabScreen} />
        ))}
      </Tab.Navigator>
    </InTabsContext>
  );
}
