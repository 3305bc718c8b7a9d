import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** A browser needs no gesture root, which would bring Reanimated into the first load. */
export function RootView({ children }: PropsWithChildren) {
  return <View style={{ flex: 1 }}>{children}</View>;
}
