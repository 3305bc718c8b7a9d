import { useLingui } from '@lingui/react/macro';
import { router, type ErrorBoundaryProps } from 'expo-router';
import { LanguageProvider } from '@/i18n';
import { EmptyState, ErrorState, Screen, SystemColors } from '@/ui';

export function NotFoundScreen() {
  const { t } = useLingui();
  return (
    <Screen title={t`Page not found`}>
      <EmptyState
        icon="search"
        title={t`There is nothing at this address`}
        action={{ label: t`Go to Home`, variant: 'primary', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}

/** Stands in for the root layout, so it brings its own language and colours. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <LanguageProvider>
      <SystemColors>
        <Crash onRetry={() => void retry()} />
      </SystemColors>
    </LanguageProvider>
  );
}

function Crash({ onRetry }: { onRetry: () => void }) {
  const { t } = useLingui();
  return (
    <Screen title={t`This screen stopped working`}>
      <ErrorState
        message={t`Saved orders are safe. Try again, or reopen the app.`}
        onRetry={onRetry}
      />
    </Screen>
  );
}
