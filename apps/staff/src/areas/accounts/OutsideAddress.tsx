import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import { useAccount, useApi } from '@/data';
import { Banner, QrCode, Stack, Text } from '@/ui';

export const LOOPBACK = /^https?:\/\/(localhost|127\.|\[::1\])/;

/** The address at which someone else's phone reaches this server. */
export function useOutsideAddress(): string {
  const { serverUrl } = useAccount();
  return useApi(api.getServerInfo, {}).data?.publicUrl ?? serverUrl;
}

export function LoopbackNotice({ address }: { address: string }) {
  const { t } = useLingui();
  return (
    LOOPBACK.test(address) && (
      <Banner
        tone="warning"
        message={t`Only this computer can reach the server. Start it with HOST=0.0.0.0 for phones on the same Wi-Fi.`}
      />
    )
  );
}

/** A page of this server, for someone to scan. */
export function PageCode({ path, label, hint }: { path: string; label: string; hint: string }) {
  const address = useOutsideAddress();
  return (
    <>
      <LoopbackNotice address={address} />
      <Stack align="center">
        <QrCode value={address + path} label={label} size={220} />
        <Text variant="secondary" muted align="center">
          {hint}
        </Text>
      </Stack>
    </>
  );
}
