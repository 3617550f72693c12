import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { LibraryScreen } from '@/screens/LibraryScreen';
import { ScanScreen } from '@/screens/ScanScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { useStores } from '@/state/stores';

import { TerminalTabBar } from './TerminalTabBar';
import type { TabRoutes } from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function MainTabs() {
  const { settings, rememberTab } = useStores().settingsStore.getState();

  return (
    <Tabs.Navigator
      initialRouteName={settings.lastTab === 'Scan' ? 'Scan' : 'Library'}
      screenListeners={({ route }) => ({ focus: () => rememberTab(route.name) })}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TerminalTabBar {...props} />}
    >
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Scan" component={ScanScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
