import { useLingui } from '@lingui/react/macro';
import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chrome } from '@/ui';
import type { MenuProps } from './entries';
import { MenuItem } from './MenuItem';

export function TabBar({ entries, current, onOpen }: MenuProps) {
  const { t } = useLingui();
  const { bottom } = useSafeAreaInsets();
  if (useIsKeyboardUp()) return null;
  return (
    <Chrome
      role="navigation"
      aria-label={t`Main menu`}
      style={{ flexDirection: 'row', paddingBottom: bottom }}
    >
      {entries.map((entry) => (
        <MenuItem
          key={entry.href}
          shape="tab"
          {...entry}
          isCurrent={entry === current}
          onOpen={onOpen}
        />
      ))}
    </Chrome>
  );
}

function useIsKeyboardUp(): boolean {
  const [isUp, setIsUp] = useState(false);
  useEffect(() => {
    const when = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${when}Show`, () => setIsUp(true)),
      Keyboard.addListener(`keyboard${when}Hide`, () => setIsUp(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isUp;
}
