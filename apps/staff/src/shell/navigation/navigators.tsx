import { Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { PropsWithChildren } from 'react';
import { Platform, View } from 'react-native';
import { useIsScreenFocused } from '@/ui';

/** Screens draw their own title bars. */
export function ScreenStack() {
  return <Stack screenOptions={{ headerShown: false }} />;
}

/** Keeps each visited tab mounted, so switching is instant. NavigationFrame draws the bar. */
export function TabsLayout() {
  return (
    <Tabs
      backBehavior="history"
      tabBar={() => null}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
    />
  );
}

/** In a browser the other tabs merely lie underneath, where the Tab key would still find them. */
function TabScene({ children }: PropsWithChildren) {
  const isHidden = !useIsScreenFocused() && Platform.OS === 'web';
  return <View style={[{ flex: 1 }, isHidden && { visibility: 'hidden' }]}>{children}</View>;
}
