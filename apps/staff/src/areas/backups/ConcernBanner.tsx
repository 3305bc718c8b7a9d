import { useLingui } from '@lingui/react/macro';
import type { BackupConcern } from '@phone-retail/core';
import type { ComponentProps } from 'react';
import { Banner } from '@/ui';
import { CONCERNS } from './words';

interface ConcernBannerProps extends Pick<ComponentProps<typeof Banner>, 'action'> {
  concern: BackupConcern;
}

export function ConcernBanner({ concern, action }: ConcernBannerProps) {
  const { t } = useLingui();
  const { tone, title, message } = CONCERNS[concern];
  return <Banner tone={tone} title={t(title)} message={t(message)} action={action} />;
}
