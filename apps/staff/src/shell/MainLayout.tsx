import { useLingui } from '@lingui/react/macro';
import { NavigationFrame } from './navigation/NavigationFrame';
import { ScreenStack } from './navigation/navigators';

export function MainLayout() {
  const { t } = useLingui();
  return (
    <NavigationFrame entries={[{ label: t`Home`, icon: 'house', href: '/', tab: true }]}>
      <ScreenStack />
    </NavigationFrame>
  );
}
