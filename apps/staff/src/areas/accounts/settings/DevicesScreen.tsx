import { useLingui } from '@lingui/react/macro';
import { api, type RegisteredDevice } from '@phone-retail/core';
import { command, useApiPages, useDateTime, useNames } from '@/data';
import { Badge, confirm, EmptyState, PagedList, Screen, Text, useAction } from '@/ui';

export function DevicesScreen() {
  const { t } = useLingui();
  const pages = useApiPages(api.listDevices, {});
  const nameOf = useNames('colleagues');
  const dateTime = useDateTime();
  const { run } = useAction();

  async function revoke({ id, name }: RegisteredDevice) {
    const question = {
      title: t`Revoke ${name}?`,
      message: t`It is signed out, and sends no sales until someone signs in on it again.`,
      confirmLabel: t`Revoke`,
      danger: true,
    };
    if (await confirm(question)) await command(api.revokeDevice, { deviceId: id });
  }

  const hint = (
    <Text
      variant="secondary"
      muted
    >{t`Revoke a device that is lost or no longer the shop's. Its receipt numbers start with the code shown.`}</Text>
  );
  return (
    <Screen title={t`Devices`} scroll={false} header={hint}>
      <PagedList
        label={t`Devices`}
        pages={pages}
        row={({ name, receiptPrefix, userIds, registeredAt }) => ({
          icon: 'smartphone',
          title: name,
          subtitle: `${dateTime(registeredAt).slice(0, 10)} · ${userIds.map(nameOf).join('、')}`,
          trailing: <Badge label={receiptPrefix} />,
        })}
        onPress={(device) => run(() => revoke(device))}
        empty={<EmptyState icon="smartphone" title={t`No devices`} />}
      />
    </Screen>
  );
}
