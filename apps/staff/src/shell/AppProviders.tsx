import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren } from 'react';
import { LanguageProvider } from '@/i18n';
import { ConfirmHost, ToastHost, useColors } from '@/ui';
import { RootView } from './RootView';

export function AppProviders({ children }: PropsWithChildren) {
  const { page } = useColors();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );

  return (
    <LanguageProvider>
      <ThemeProvider value={navigationTheme}>
        <RootView>
          <StatusBar style="light" />
          {children}
          <ConfirmHost />
          <ToastHost />
        </RootView>
      </ThemeProvider>
    </LanguageProvider>
  );
}
