import { describeError, till } from '@/data';
import { onWake } from '@/device/host';
import { ErrorWording } from '@/ui';
import { AppProviders } from './AppProviders';
import { ScreenStack } from './navigation/navigators';

// Before the first render, so that reading the cache and drawing the app overlap.
void till.start();
onWake(() => till.wake());

export function RootLayout() {
  return (
    <AppProviders>
      <ErrorWording value={describeError}>
        <ScreenStack />
      </ErrorWording>
    </AppProviders>
  );
}
