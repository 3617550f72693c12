import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BookCameraScreen } from '@/screens/BookCameraScreen';
import { BookDetailScreen } from '@/screens/BookDetailScreen';
import { HighlightEditScreen } from '@/screens/HighlightEditScreen';
import { LicensesScreen } from '@/screens/LicensesScreen';
import { OcrResultScreen } from '@/screens/OcrResultScreen';
import { PageCameraScreen } from '@/screens/PageCameraScreen';
import { PhotoScreen } from '@/screens/PhotoScreen';
import { useStores } from '@/state/stores';
import { colors } from '@/theme/colors';

import { MainTabs } from './MainTabs';
import type { StackRoutes } from './types';

const Stack = createNativeStackNavigator<StackRoutes>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

export function AppNavigator() {
  const { blockSecondTap } = useStores().touchStore.getState();

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      {/* A swipe across the screen must select text or pan the photo, not go back. */}
      <Stack.Navigator
        screenListeners={{ blur: blockSecondTap }}
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      >
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="BookDetail" component={BookDetailScreen} />
        <Stack.Screen name="BookCamera" component={BookCameraScreen} />
        <Stack.Screen name="OcrResult" component={OcrResultScreen} />
        <Stack.Screen name="PageCamera" component={PageCameraScreen} />
        <Stack.Screen name="Photo" component={PhotoScreen} />
        <Stack.Screen name="HighlightEdit" component={HighlightEditScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
