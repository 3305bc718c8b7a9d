import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import { useState } from 'react';
import { command, useAccount, useApi, useWorkplace } from '@/data';
import { Badge, Button, Chrome, confirm, Row, Section, sizes, Text, useAction } from '@/ui';

export function RelaySection() {
  const { t } = useLingui();
  const { storeId } = useWorkplace();
  const { serverUrl } = useAccount();
  const relay = useApi(api.getPrintRelay, { storeId }).data;
  const [code, setCode] = useState<string | null>(null);
  const { run } = useAction();
  if (!relay) return null;

  const badges = {
    none: { tone: 'neutral', label: t`Not paired` },
    offline: { tone: 'warning', label: t`Offline` },
    online: { tone: 'success', label: t`Online` },
  } as const;
  async function unpair() {
    if (await confirm({ title: t`Unpair the relay?`, confirmLabel: t`Unpair`, danger: true }))
      await command(api.unpairRelay, { storeId });
  }

  return (
    <Section padded title={t`Print relay`} action={<Badge {...badges[relay.state]} />}>
      <Text variant="secondary" muted>
        {relay.serverPrints
          ? t`Browsers print through the server. A store on another network than the server needs a relay on one of its computers.`
          : t`Browsers print through a relay on a computer in the store. The phone app needs none.`}
      </Text>
      {code && relay.state !== 'online' && (
        <Chrome padding="md" gap="xs" style={{ borderRadius: sizes.radius }}>
          <Text variant="secondary" muted>{t`Run this on that computer within ten minutes:`}</Text>
          <Text selectable>{`npm run cli -- print-relay ${serverUrl} ${code}`}</Text>
        </Chrome>
      )}
      <Row>
        {relay.state !== 'online' && (
          <Button
            label={t`Make a pairing code`}
            onPress={() =>
              run(async () => setCode((await command(api.offerRelayPairing, { storeId })).code))
            }
          />
        )}
        {relay.state !== 'none' && (
          <Button variant="danger" label={t`Unpair`} onPress={() => run(unpair)} />
        )}
      </Row>
    </Section>
  );
}
