import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

/** Scrolls by keyboard too, and lets a tap reach its button while the on-screen keyboard is up. */
export function Scroller(props: ScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      {...props}
    />
  );
}
