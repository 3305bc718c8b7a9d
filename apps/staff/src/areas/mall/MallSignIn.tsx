import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import { useState } from 'react';
import { PageCode } from '@/areas/accounts';
import { command, useApi } from '@/data';
import { ListRow, Section, Sheet, useAction } from '@/ui';

/** For a customer at the counter: a code that opens their own account on their phone. */
export function MallSignIn({ customerId }: { customerId: string }) {
  const { t } = useLingui();
  const isOpen = useApi(api.getMallSettings, {}).data?.open;
  const [path, setPath] = useState<string | null>(null);
  const { run } = useAction();
  if (!isOpen) return null;
  const show = async () => setPath((await command(api.createMallPass, { customerId })).path);
  return (
    <>
      <Section>
        <ListRow icon="qr-code" title={t`Their code for the mall`} onPress={() => run(show)} />
      </Section>
      {path && (
        <Sheet open title={t`Their code for the mall`} onClose={() => setPath(null)}>
          <PageCode
            path={path}
            label={t`Their code for the mall`}
            hint={t`Let only this customer scan it. It is good for ten minutes.`}
          />
        </Sheet>
      )}
    </>
  );
}
