import { useLingui } from '@lingui/react/macro';
import { parseYuan, type Fen } from '@phone-retail/core';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button, Keypad, KeyValue, Money, Sheet, TextField } from '@/ui';

interface CashSheetProps {
  due: Fen;
  onTake: (tendered: Fen) => void;
  onClose: () => void;
}

export function CashSheet({ due, onTake, onClose }: CashSheetProps) {
  const { t } = useLingui();
  const [text, setText] = useState('');
  const tendered = parseYuan(text) ?? 0;
  const isPart = tendered < due;
  const take = () => tendered > 0 && onTake(tendered);

  return (
    <Sheet
      open
      title={t`Cash`}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          size="large"
          label={isPart && tendered > 0 ? t`Take part in cash` : t`Take cash`}
          disabled={tendered === 0}
          onPress={take}
        />
      }
    >
      {/* A real field, so that a scanner gun's digits are taken back out of it. */}
      <TextField
        label={t`Cash received`}
        prefix="¥"
        inputMode="none"
        autoFocus={Platform.OS === 'web'}
        value={text}
        onChange={setText}
        onSubmitEditing={take}
      />
      <KeyValue
        flush
        bold
        label={isPart ? t`Still due` : t`Change`}
        value={<Money variant="title" fen={Math.abs(tendered - due)} />}
      />
      <Keypad hardwareKeys={false} value={text} onChange={setText} />
    </Sheet>
  );
}
