import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren } from 'react';
import { LanguageProvider } from '@/i18n';
import { ConfirmHost, SystemColors, ToastHost, useColors } from '@/ui';
import { RootView } from './RootView';

function NavigationColors({ children }: PropsWithChildren) {
  const { page } = useColors();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  return <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>;
}

export function AppProviders({ children }: PropsWithChildren) {
  return (
    <LanguageProvider>
      <SystemColors>
        <NavigationColors>
          <RootView>
            <StatusBar style="light" />
            {children}
            <ConfirmHost />
            <ToastHost />
          </RootView>
        </NavigationColors>
      </SystemColors>
    </LanguageProvider>
  );
}
