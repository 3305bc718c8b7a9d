import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { till, useUnsent, useWorkplace } from '@/data';
import { Badge, confirm, KeyValue, ListRow, Screen, Section, useAction } from '@/ui';
import { ChangePasswordSheet, NewRecoveryCodeSheet, SetPinSheet } from './CredentialSheets';
import { LanguageChoice } from './LanguageChoice';
import { PinSheet } from './PinSheet';

export function AccountScreen() {
  const { t } = useLingui();
  const { user, role, company } = useWorkplace();
  const unsent = useUnsent().length;
  const [sheet, setSheet] = useState<'switch' | 'password' | 'pin' | 'recovery' | null>(null);
  const { run } = useAction();
  const close = () => setSheet(null);

  async function signOut() {
    const message =
      unsent > 0
        ? t`${unsent} not synced. They stay on this device and are still sent.`
        : undefined;
    if (await confirm({ title: t`Sign out?`, message, confirmLabel: t`Sign out` }))
      await till.account.signOut();
  }

  return (
    <Screen title={t`My account`}>
      <Section>
        <KeyValue label={t`Full name`} value={user.name} />
        <KeyValue label={t`Role`} value={role.name} />
        <KeyValue label={t`User ID`} value={user.staffNo} />
        <KeyValue label={t`Company code`} value={company.code} />
      </Section>
      <Section>
        <ListRow
          icon="arrow-left-right"
          title={t`Switch to a colleague`}
          onPress={() => setSheet('switch')}
        />
        <ListRow
          chevron
          icon="key-round"
          title={t`Set PIN`}
          subtitle={t`For taking over a shared till, and approving at one`}
          trailing={user.hasPin ? <Badge tone="success" label={t`PIN is set`} /> : undefined}
          onPress={() => setSheet('pin')}
        />
        <ListRow icon="lock" title={t`Change password`} onPress={() => setSheet('password')} />
        {role.key === 'owner' && (
          <ListRow
            icon="shield-check"
            title={t`New recovery code`}
            onPress={() => setSheet('recovery')}
          />
        )}
      </Section>
      <LanguageChoice />
      <Section>
        <ListRow
          danger
          chevron={false}
          icon="log-out"
          title={t`Sign out`}
          onPress={() => run(signOut)}
        />
      </Section>

      <PinSheet
        open={sheet === 'switch'}
        title={t`Switch to a colleague`}
        onClose={close}
        onPin={(proof) => till.account.switchUser(proof, () => router.dismissTo('/'))}
      />
      {sheet === 'password' && <ChangePasswordSheet onClose={close} />}
      {sheet === 'pin' && <SetPinSheet onClose={close} />}
      {sheet === 'recovery' && <NewRecoveryCodeSheet onClose={close} />}
    </Screen>
  );
}
