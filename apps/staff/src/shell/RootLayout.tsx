import { AppProviders } from './AppProviders';
import { ScreenStack } from './navigation/navigators';

export function RootLayout() {
  return (
    <AppProviders>
      <ScreenStack />
    </AppProviders>
  );
}
