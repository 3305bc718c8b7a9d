import { useLingui } from '@lingui/react/macro';
import { preferredCodes, type CodePreference } from '@phone-retail/core';
import { useState } from 'react';
import { readCodesFromPhoto } from '@/device/scanner';
import { Banner, Button, Stack, Text } from '@/ui';

interface PhotoReaderProps {
  onCode: (code: string) => void;
  prefer?: CodePreference;
}

export function PhotoReader({ onCode, prefer }: PhotoReaderProps) {
  const { t } = useLingui();
  const [state, setState] = useState<'idle' | 'reading' | 'no_code' | 'failed'>('idle');
  const [choices, setChoices] = useState<string[]>([]);

  async function read() {
    setState('reading');
    setChoices([]);
    const found = await readCodesFromPhoto().catch(() => 'failed' as const);
    if (found === null || found === 'failed') return setState(found ?? 'idle');

    const [first, ...others] = preferredCodes(found, prefer);
    if (first === undefined) return setState('no_code');
    setState('idle');
    if (others.length > 0) setChoices([first, ...others]);
    else onCode(first);
  }

  function choose(code: string) {
    setChoices(choices.filter((other) => other !== code));
    onCode(code);
  }

  return (
    <Stack gap="sm">
      <Button
        icon="image"
        label={t`Read from a photo`}
        loading={state === 'reading'}
        onPress={() => void read()}
      />
      {state === 'no_code' && (
        <Banner
          tone="warning"
          message={t`No code was found in that photo. Try a closer, sharper one.`}
        />
      )}
      {state === 'failed' && (
        <Banner
          tone="danger"
          message={t`That photo could not be read. Try another, or type the code.`}
        />
      )}
      {choices.length > 0 && (
        <Text variant="secondary" muted>{t`Choose a code from the photo`}</Text>
      )}
      {choices.map((code) => (
        <Button key={code} label={code} onPress={() => choose(code)} />
      ))}
    </Stack>
  );
}
