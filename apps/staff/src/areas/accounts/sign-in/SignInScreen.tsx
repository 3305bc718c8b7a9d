import { useLingui } from '@lingui/react/macro';
import { api, type DemoGuide } from '@phone-retail/core';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { describeProblem, till, Unreachable, useAccount, useApi, useUnsent } from '@/data';
import { ownServerUrl } from '@/device/host';
import {
  Banner,
  Button,
  FieldError,
  ListRow,
  Row,
  Screen,
  Section,
  useAction,
  useAppForm,
} from '@/ui';
import { LanguageChoice } from '../LanguageChoice';
import { ServerSetting } from './ServerSetting';

export function SignInScreen() {
  const { t } = useLingui();
  const { ready, profile, serverUrl, companyCode, endedBy } = useAccount();
  const { company } = useLocalSearchParams<{ company?: string }>();
  const server = useApi(api.getServerInfo, ready && serverUrl && !profile ? {} : null).data;
  const unsent = useUnsent().length;

  if (!ready) return null;
  if (profile) return <Redirect href="/" />;
  // A phone stays here, in case it was the address that was wrong.
  if (server?.hasCompany === false && ownServerUrl) return <Redirect href="/create-company" />;

  const knownCode = company ?? server?.demo?.companyCode ?? companyCode;
  return (
    <Screen title={t`Phone Retail`} width="narrow">
      {endedBy && <Banner tone="warning" message={describeProblem(endedBy)} />}
      {unsent > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload"
          title={t`${unsent} not synced`}
          message={t`They are kept on this device, and are sent when there is a connection.`}
        />
      )}
      {!ownServerUrl && <ServerSetting />}
      {server?.demo && <DemoPeople demo={server.demo} />}
      {!!serverUrl && (
        <>
          <SignInForm key={knownCode} companyCode={knownCode} />
          <Row justify="space-between" wrap>
            <Button
              variant="quiet"
              label={t`Forgot password`}
              onPress={() => router.push('/recover')}
            />
            {server && server.signup !== 'closed' && (
              <Button
                variant="quiet"
                label={t`Create a company`}
                onPress={() => router.push('/create-company')}
              />
            )}
          </Row>
        </>
      )}
      <LanguageChoice />
    </Screen>
  );
}

function SignInForm({ companyCode }: { companyCode: string }) {
  const { t } = useLingui();
  const form = useAppForm({
    schema: api.signIn.input,
    defaultValues: { companyCode, login: '', password: '' },
    onSubmit: (input) =>
      till.account.signIn(input).catch((error: unknown) => {
        throw error instanceof Unreachable
          ? new FieldError('', t`Sign-in unavailable, retry`)
          : error;
      }),
  });

  return (
    <Section padded title={t`Sign in`}>
      <form.AppField name="companyCode">
        {(field) => <field.Text label={t`Company code`} autoCapitalize="characters" />}
      </form.AppField>
      <form.AppField name="login">
        {(field) => (
          <field.Text label={t`Phone number or user ID`} inputMode="tel" autoComplete="username" />
        )}
      </form.AppField>
      <form.AppField name="password">
        {(field) => (
          <field.Text
            label={t`Password`}
            secureTextEntry
            autoComplete="current-password"
            submitOnEnter
          />
        )}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label={t`Sign in`} size="large" />
      </form.AppForm>
    </Section>
  );
}

function DemoPeople({ demo: { companyCode, people } }: { demo: DemoGuide }) {
  const { t } = useLingui();
  const { run } = useAction();
  return (
    <Section title={t`Demo: tap a role to sign in`}>
      {people.map(({ name, role, login, password }) => (
        <ListRow
          key={login}
          icon="user"
          title={role}
          subtitle={name}
          onPress={() => run(() => till.account.signIn({ companyCode, login, password }))}
        />
      ))}
    </Section>
  );
}
