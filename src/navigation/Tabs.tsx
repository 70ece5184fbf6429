import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CameraScreen } from '../features/camera/screens/CameraScreen';
import { LibraryScreen } from '../features/library/screens/LibraryScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { TranslateScreen } from '../features/translate/screens/TranslateScreen';
import { TabBar } from './TabBar';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Translate" component={TranslateScreen} />
      <Tab.Screen name="Camera" component={CameraScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
