import { router, usePathname, useSegments } from 'expo-router';
import { useCallback, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLatest } from '@/device/scanner';
import { FrameContext, Row, Stack, useLayout } from '@/ui';
import { entryAt, type NavigationEntry } from './entries';
import { SideBar } from './SideBar';
import { TabBar } from './TabBar';

/** The frame keeps clear of the notch and the home bar, so its screens need not. */
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface NavigationFrameProps extends PropsWithChildren {
  entries: readonly NavigationEntry[];
  /** At the top and the foot of the rail (80 px wide) or side bar. Not shown on a phone. */
  store?: ReactNode;
  user?: ReactNode;
  /** In every screen's title bar, at every width. */
  status?: ReactNode;
  /** A strip across the very top. */
  banner?: ReactNode;
}

/** Bottom tabs on a phone, a rail on a tablet and a side bar on a computer. */
export function NavigationFrame({
  entries,
  store,
  user,
  status,
  banner,
  children,
}: NavigationFrameProps) {
  const layout = useLayout();
  const insets = useSafeAreaInsets();
  const path = usePathname();
  const isOnTab = useSegments().some((segment) => segment === '(tabs)');
  const isPhone = layout === 'phone';

  const shown = entries.filter((entry) => (isPhone ? entry.tab : !entry.phoneOnly));
  // On a phone, whatever has no tab of its own lives under More.
  const current = entryAt(shown, path) ?? shown.find((entry) => entry.phoneOnly);
  const showsBack = !isOnTab && current?.href !== path;
  const frame = useMemo(() => ({ showsBack, status }), [showsBack, status]);

  const place = useLatest({ path, isOnTab });
  const open = useCallback(
    (href: string) => {
      if (href === place.current.path) return;
      // Leaving pushed screens closes them, so the stack does not grow all day.
      if (place.current.isOnTab) router.navigate(href);
      else router.dismissTo(href);
    },
    [place],
  );
  const menu = { entries: shown, current, onOpen: open };

  return (
    <Stack
      grow
      gap="none"
      background="chrome"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: isPhone ? 0 : insets.bottom,
      }}
    >
      {banner}
      <Row grow gap="none" align="stretch">
        {!isPhone && (
          <SideBar
            {...menu}
            shape={layout === 'tablet' ? 'rail' : 'bar'}
            store={store}
            user={user}
          />
        )}
        <Stack grow>
          <SafeAreaInsetsContext value={NO_INSETS}>
            <FrameContext value={frame}>{children}</FrameContext>
          </SafeAreaInsetsContext>
        </Stack>
      </Row>
      {isPhone && <TabBar {...menu} />}
    </Stack>
  );
}
