import { useLingui } from '@lingui/react/macro';
import { useAccount, useWorkplace } from '@/data';
import { KeyValue, QrCode, Screen, Section, Stack, Text } from '@/ui';
import { LOOPBACK, LoopbackNotice, useOutsideAddress } from '../OutsideAddress';
import { signInLink } from '../sign-in/server-address';

export function PhoneLinkScreen() {
  const { t } = useLingui();
  const { company } = useWorkplace();
  const { serverUrl } = useAccount();
  const outside = useOutsideAddress();
  const address = LOOPBACK.test(serverUrl) ? outside : serverUrl;

  return (
    <Screen title={t`Sign in a staff phone`} width="narrow">
      <LoopbackNotice address={address} />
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
