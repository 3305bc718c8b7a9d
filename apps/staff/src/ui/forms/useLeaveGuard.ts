import { t } from '@lingui/core/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { confirm } from '../overlays/confirm';

export const confirmDiscard = () =>
  confirm({
    title: t`Leave without saving?`,
    message: t`What you have entered will be lost.`,
    confirmLabel: t`Discard changes`,
    cancelLabel: t`Keep editing`,
    danger: true,
  });

/** Asks before the screen, or the browser's tab, is closed on unsaved work. */
export function useLeaveGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedChanges) return;
    const ask = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasUnsavedChanges]);
}
