import { useLingui } from '@lingui/react/macro';
import { formatMoney, readUnitList, sum, type DraftLine, type DraftUnit } from '@phone-retail/core';
import { useMemo, useState } from 'react';
import { useCan } from '@/data';
import { Button, confirmDiscard, KeyValue, Sheet, TextField } from '@/ui';

interface PasteSheetProps {
  line: DraftLine;
  onAdd: (units: DraftUnit[]) => void;
  onClose: () => void;
}

export function PasteSheet({ line, onAdd, onClose }: PasteSheetProps) {
  const { t } = useLingui();
  const [text, setText] = useState('');
  const seesCost = useCan('cost.view');
  const units = useMemo(() => {
    const listed = readUnitList(text, line.twoImeis);
    return seesCost ? listed : listed.map((unit) => ({ ...unit, cost: undefined }));
  }, [text, line.twoImeis, seesCost]);
  const count = units.length;
  const costs = units.flatMap(({ cost }) => cost ?? []);
  const priced = costs.length;
  const total = formatMoney(sum(costs));

  async function close() {
    if (text === '' || (await confirmDiscard())) onClose();
  }
  function add() {
    onAdd(units);
    onClose();
  }
  return (
    <Sheet
      open
      title={line.name}
      onClose={() => void close()}
      footer={
        <Button
          variant="primary"
          label={t`Add ${count} phones`}
          disabled={count === 0}
          onPress={add}
        />
      }
    >
      <TextField
        multiline
        autoFocus
        autoCorrect={false}
        label={t`List of IMEIs`}
        hint={t`One phone to a row. IMEI2, the serial number and then the cost may follow its IMEI.`}
        value={text}
        onChange={setText}
      />
      {priced > 0 && <KeyValue flush label={t`${priced} with their own cost`} value={total} />}
    </Sheet>
  );
}
