import { useLingui } from '@lingui/react/macro';
import { formatMoney, likelyTenders, type Fen } from '@phone-retail/core';
import { useEffect, useState } from 'react';
import { Button, Row, Text } from '@/ui';

/** The cash keys appear where Charge was, and a double tap on that must not book cash. */
function useHasSettled(): boolean {
  const [hasSettled, setHasSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasSettled(true), 350);
    return () => clearTimeout(timer);
  }, []);
  return hasSettled;
}

interface CashKeysProps {
  due: Fen;
  disabled: boolean;
  onTake: (tendered: Fen) => void;
  onOtherAmount: () => void;
}

export function CashKeys({ due, disabled, onTake, onOtherAmount }: CashKeysProps) {
  const { t } = useLingui();
  const takesCash = useHasSettled() && !disabled;
  return (
    <>
      <Text variant="secondary" muted>{t`Cash received`}</Text>
      <Row wrap>
        {likelyTenders(due).map((tendered, index) => (
          <Button
            key={tendered}
            grow
            size="large"
            variant={index === 0 ? 'primary' : 'secondary'}
            icon={index === 0 ? 'banknote' : undefined}
            shortcut={index === 0 ? 'F8' : undefined}
            label={formatMoney(tendered)}
            disabled={!takesCash}
            style={{ minWidth: '45%' }}
            onPress={() => onTake(tendered)}
          />
        ))}
        <Button
          grow
          size="large"
          label={t`Other amount`}
          shortcut="F4"
          disabled={!takesCash}
          style={{ minWidth: '45%' }}
          onPress={onOtherAmount}
        />
      </Row>
    </>
  );
}
