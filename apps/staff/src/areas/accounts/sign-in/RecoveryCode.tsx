import { useLingui } from '@lingui/react/macro';
import type { Session } from '@phone-retail/core';
import { till } from '@/data';
import { Banner, Button, Chrome, Screen, sizes, Stack, Text, useAction } from '@/ui';

export type SessionWithCode = Session & { recoveryCode: string };

export function RecoveryCode({
  companyCode,
  recoveryCode,
}: {
  companyCode: string;
  recoveryCode: string;
}) {
  const { t } = useLingui();
  return (
    <Stack>
      <Chrome padding="lg" gap="xs" style={{ borderRadius: sizes.radius }}>
        <Text variant="secondary" muted>{t`Company code`}</Text>
        <Text variant="display" color="accent" selectable testID="company-code">
          {companyCode}
        </Text>
        <Text variant="secondary" muted>{t`Recovery code`}</Text>
        <Text variant="heading" selectable testID="recovery-code">
          {recoveryCode}
        </Text>
      </Chrome>
      <Banner
        tone="warning"
        icon="key-round"
        message={t`Write both down. Everyone signs in with the company code. The recovery code resets your password, and is shown only now.`}
      />
    </Stack>
  );
}

/** Stands between getting a session and using it, so that the code is seen. */
export function KeepCodesScreen({ session }: { session: SessionWithCode }) {
  const { t } = useLingui();
  const { busy, run } = useAction();
  return (
    <Screen
      title={t`Keep these safe`}
      width="narrow"
      footer={
        <Button
          variant="primary"
          size="large"
          label={t`I have written them down`}
          loading={busy}
          onPress={() => run(() => till.account.begin(session))}
        />
      }
    >
      <RecoveryCode companyCode={session.company.code} recoveryCode={session.recoveryCode} />
    </Screen>
  );
}
