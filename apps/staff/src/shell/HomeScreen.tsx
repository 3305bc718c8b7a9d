import { useLingui } from '@lingui/react/macro';
import { Screen } from '@/ui';

export function HomeScreen() {
  const { t } = useLingui();
  return <Screen title={t`Home`} />;
}
