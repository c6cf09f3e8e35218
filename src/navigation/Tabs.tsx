import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ChaptersScreen } from '@/features/chapters/ChaptersScreen';
import { FeedScreen } from '@/features/feed/FeedScreen';
import { MapScreen } from '@/features/map/MapScreen';
import { PhotoAccessGate } from '@/features/permission/PhotoAccessGate';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { StashScreen } from '@/features/stash/StashScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Group screenLayout={({ children }) => <PhotoAccessGate>{children}</PhotoAccessGate>}>
        <Tab.Screen name="Feed" component={FeedScreen} />
        <Tab.Screen name="Chapters" component={ChaptersScreen} />
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Stash" component={StashScreen} />
      </Tab.Group>
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
