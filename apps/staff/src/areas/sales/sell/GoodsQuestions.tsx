import { useLingui } from '@lingui/react/macro';
import { codesOf, isImei, type CartLine } from '@phone-retail/core';
import { useState } from 'react';
import { ProductPicker } from '@/areas/catalog';
import { ScanField } from '@/areas/scanning';
import { useDateTime, useRecord, useStock } from '@/data';
import { DataList, EmptyState, Pane, Sheet, useAction } from '@/ui';
import { useTicket } from '../ticket';
import type { GoodsEntry } from './useGoodsEntry';

export function GoodsQuestions({ entry }: { entry: GoodsEntry }) {
  const { t } = useLingui();
  const { lines } = useTicket().ticket.cart;
  const { run } = useAction();
  const { question } = entry;

  if (question?.about === 'unreceived') {
    const { code } = question;
    return (
      <ProductPicker
        title={t`${code} is not in stock. Receive and sell it as:`}
        only={(product) => product.serialTracked}
        onPick={(product) => run(() => entry.receiveAndSell(product, code))}
        onClose={() => entry.setQuestion(null)}
      />
    );
  }
  const line = lines.find(({ key }) => key === question?.key);
  return line ? <UnitPicker line={line} entry={entry} /> : null;
}

function UnitPicker({ line, entry }: { line: CartLine; entry: GoodsEntry }) {
  const { t } = useLingui();
  const [typed, setTyped] = useState('');
  const dateTime = useDateTime();
  const product = useRecord('products', line.product.id);
  const units = useStock()
    .unitsOf(line.product.id)
    .filter(
      (unit) =>
        !entry.faultOf(unit) &&
        codesOf(unit).some((code) => code.includes(typed.trim().toUpperCase())),
    );
  const receivedOn = (day: string) => t`Received ${day}`;

  return (
    <Sheet
      open
      title={t`Which phone?`}
      onClose={() => entry.setQuestion(null)}
      scroll={false}
      padded={false}
    >
      <Pane
        scroll={false}
        header={
          <ScanField
            label={t`Scan the IMEI, or type its last digits`}
            value={typed}
            onChangeText={setTyped}
            onScan={entry.scan}
            prefer={isImei}
          />
        }
      >
        <DataList
          label={line.product.name}
          items={units}
          keyOf={({ id }) => id}
          row={(unit) => ({
            title: codesOf(unit)[0] ?? '',
            subtitle: receivedOn(dateTime(unit.receivedAt).slice(0, 10)),
          })}
          onPress={(unit) => product && entry.add(product, unit)}
          empty={
            <EmptyState
              icon="smartphone"
              title={t`None in stock`}
              message={t`Scan the box, or look in Stock for another store that has it.`}
            />
          }
        />
      </Pane>
    </Sheet>
  );
}
