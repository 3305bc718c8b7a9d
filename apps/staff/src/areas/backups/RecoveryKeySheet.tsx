import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import { useEffect, useState } from 'react';
import { command } from '@/data';
import { saveFile } from '@/device/files';
import { Button, Chrome, confirm, Loaded, Sheet, sizes, Text, useAction } from '@/ui';

/** In groups, to be copied by hand. A restore ignores the spaces. */
const grouped = (key: string) => key.replace(/^AGE-SECRET-KEY-1|.{6}/g, '$& ').trim();

/** Not through the query cache, so that the key is gone from memory with the sheet. */
function useRecoveryKey() {
  const [answer, setAnswer] = useState<{ data?: string; error?: unknown }>({});
  useEffect(() => void reveal().then(setAnswer), []);
  return { data: answer.data, error: answer.error, refetch: () => reveal().then(setAnswer) };
}

const reveal = () =>
  command(api.revealRecoveryKey, {}).then(
    ({ recoveryKey }) => ({ data: recoveryKey }),
    (error: unknown) => ({ error }),
  );

export function RecoveryKeySheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const key = useRecoveryKey();
  const { busy, run } = useAction();

  const save = (text: string) =>
    saveFile({
      name: 'phone-retail-recovery-key.txt',
      bytes: new TextEncoder().encode(`${text}\n`),
    });

  async function finish() {
    const question = {
      title: t`Is the key somewhere safe?`,
      message: t`The app will not show it again.`,
      confirmLabel: t`Yes, it is safe`,
    };
    if (!(await confirm(question))) return;
    await command(api.confirmRecoveryKey, {});
    onClose();
  }

  const footer = !!key.data && (
    <Button
      variant="primary"
      label={t`I have saved it`}
      loading={busy}
      onPress={() => run(finish)}
    />
  );
  return (
    <Sheet open title={t`Recovery key`} footer={footer} onClose={onClose}>
      <Loaded query={key}>
        {(text) => (
          <>
            <Chrome padding="lg" style={{ borderRadius: sizes.radius }}>
              <Text variant="heading" selectable testID="recovery-key">
                {grouped(text)}
              </Text>
            </Chrome>
            <Text>{t`Keep it away from the server: on paper in the safe, or on a USB stick. Whoever has it and a backup can read all your data.`}</Text>
            <Button
              icon="download"
              label={t`Save as a file`}
              onPress={() => run(() => save(text))}
            />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
