import { useLingui } from '@lingui/react/macro';
import { api, backupConcerns } from '@phone-retail/core';
import { router } from 'expo-router';
import { useApi, useCan } from '@/data';
import { ConcernBanner } from './ConcernBanner';

/** The worst of what is wrong with the backups, for those who can mend it. Otherwise nothing. */
export function BackupWarning() {
  const { t } = useLingui();
  const mayManage = useCan('backups.manage');
  const status = useApi(api.getBackups, mayManage ? {} : null).data?.status;
  const [concern] = mayManage && status ? backupConcerns(status) : [];
  if (!concern) return null;
  const action = { label: t`See to it`, onPress: () => router.push('/settings/backups') };
  return <ConcernBanner concern={concern} action={action} />;
}
