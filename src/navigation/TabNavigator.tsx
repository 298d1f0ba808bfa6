import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Files from 'lucide-react-native/icons/files';
import Settings from 'lucide-react-native/icons/settings';
import SquareUser from 'lucide-react-native/icons/square-user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PhotoResizeScreen } from '@/screens/PhotoResizeScreen';
import { ProjectsScreen } from '@/screens/ProjectsScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { useColors } from '@/theme';
import type { TabRoutes } from './routes';

const TAB_BAR_HEIGHT = 60;

const Tabs = createBottomTabNavigator<TabRoutes>();

function createTabOptions(
  title: string,
  TabIcon: LucideIcon,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <TabIcon color={color} size={24} />,
  };
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen
        name="Projects"
        component={ProjectsScreen}
        options={createTabOptions(t('tabs.projects'), Files)}
      />
      <Tabs.Screen
        name="PhotoResize"
        component={PhotoResizeScreen}
        options={createTabOptions(t('tabs.photoResize'), SquareUser)}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('tabs.settings'), Settings)}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 12, fontWeight: '600' },
});
