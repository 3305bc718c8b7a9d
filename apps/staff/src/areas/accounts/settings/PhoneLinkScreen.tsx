import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import { useAccount, useApi, useWorkplace } from '@/data';
import { Banner, KeyValue, QrCode, Screen, Section, Stack, Text } from '@/ui';
import { signInLink } from '../sign-in/server-address';

const LOOPBACK = /^https?:\/\/(localhost|127\.|\[::1\])/;

export function PhoneLinkScreen() {
  const { t } = useLingui();
  const { company } = useWorkplace();
  const { serverUrl } = useAccount();
  const publicUrl = useApi(api.getServerInfo, {}).data?.publicUrl;
  const address = LOOPBACK.test(serverUrl) ? (publicUrl ?? serverUrl) : serverUrl;

  return (
    <Screen title={t`Sign in a staff phone`} width="narrow">
      {LOOPBACK.test(address) && (
        <Banner
          tone="warning"
          message={t`Only this computer can reach the server. Start it with HOST=0.0.0.0 for phones on the same Wi-Fi.`}
        />
      )}
      <Section padded>
        <Stack align="center">
          <QrCode value={signInLink(address, company.code)} label={t`Sign-in code`} size={220} />
          <Text
            variant="secondary"
            muted
            align="center"
          >{t`Scan with the phone's camera, or from the app's sign-in screen. The address and company code are filled in.`}</Text>
        </Stack>
      </Section>
      <Section>
        <KeyValue label={t`Server address`} value={address} />
        <KeyValue label={t`Company code`} value={company.code} />
      </Section>
    </Screen>
  );
}
