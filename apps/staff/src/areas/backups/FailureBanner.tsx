import { useLingui } from '@lingui/react/macro';
import type { BackupFailure } from '@phone-retail/core';
import { Banner } from '@/ui';
import { FAILURES } from './words';

export function FailureBanner({ failure }: { failure: BackupFailure }) {
  const { t } = useLingui();
  return <Banner tone="danger" title={t(FAILURES[failure.reason])} message={failure.detail} />;
}
