import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { AboutScreen } from '@/screens/AboutScreen';
import { CornersScreen } from '@/screens/CornersScreen';
import { EditorScreen } from '@/screens/EditorScreen';
import { ExportPreviewScreen } from '@/screens/ExportPreviewScreen';
import { ExportScreen } from '@/screens/ExportScreen';
import { FormFillScreen } from '@/screens/FormFillScreen';
import { NewSignatureScreen } from '@/screens/NewSignatureScreen';
import { PageToolScreen } from '@/screens/PageToolScreen';
import { ScannerScreen } from '@/screens/ScannerScreen';
import { SignaturesScreen } from '@/screens/SignaturesScreen';
import { useColors } from '@/theme';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

function useNavigationTheme(): Theme {
  const colors = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export function AppNavigator(): ReactNode {
  const theme = useNavigationTheme();
  const direction = useLayoutDirection();
  return (
    <NavigationContainer theme={theme} direction={direction}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // iOS 26 otherwise goes back on any horizontal drag, such as a pan of a zoomed preview.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="FormFill" component={FormFillScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="ExportPreview" component={ExportPreviewScreen} />
        <Stack.Screen name="Signatures" component={SignaturesScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        {/* The iOS swipe-back gesture would take over drags on these screens. */}
        <Stack.Group screenOptions={{ gestureEnabled: false }}>
          <Stack.Screen name="Scanner" component={ScannerScreen} />
          <Stack.Screen name="Corners" component={CornersScreen} />
          <Stack.Screen name="PageTool" component={PageToolScreen} />
          <Stack.Screen name="NewSignature" component={NewSignatureScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
