import { useLingui } from '@lingui/react/macro';
import { api, LineCorrection, type StockReceiptLine } from '@phone-retail/core';
import { useState } from 'react';
import { ProductPicker } from '@/areas/catalog';
import { command, useRecord } from '@/data';
import { FormSheet, ListRow, Section, SwitchRow, toast, useAppForm, useBinding } from '@/ui';

interface LineCorrectionSheetProps {
  receiptId: string;
  line: StockReceiptLine;
  onClose: () => void;
}

export function LineCorrectionSheet({ receiptId, line, onClose }: LineCorrectionSheetProps) {
  const { t } = useLingui();
  const { productId, qty, unitCost, imei, imei2, sn } = line;
  const isUnit = line.unitId !== null;
  const form = useAppForm({
    schema: LineCorrection.required({ qty: true, unitCost: true }),
    defaultValues: {
      productId,
      qty,
      unitCost,
      codes: { imei, imei2, sn },
      alike: false,
      reason: '',
    },
    async onSubmit({ codes, alike, ...fields }) {
      const ofUnit = isUnit && fields.qty > 0 && (alike ? { alike } : { codes });
      await command(api.correctReceiptLine, { ...fields, ...ofUnit, receiptId, lineId: line.id });
      toast.success(t`The receipt has been corrected`);
      onClose();
    },
  });

  const goodsFields = (
    <>
      <form.AppField name="productId">{() => <ProductChoice line={line} />}</form.AppField>
      <form.AppField name="unitCost">
        {(field) => <field.Money label={t`Cost each`} />}
      </form.AppField>
    </>
  );
  const codeFields = (
    <>
      <form.AppField name="codes.imei">{(field) => <field.Text label="IMEI" />}</form.AppField>
      <form.AppField name="codes.imei2">{(field) => <field.Text label="IMEI2" />}</form.AppField>
      <form.AppField name="codes.sn">{(field) => <field.Text label="S/N" />}</form.AppField>
    </>
  );
  const unitFields = (
    <>
      <form.Subscribe selector={({ values }) => [values.qty > 0, values.alike]}>
        {([came, alike]) =>
          came && (
            <>
              {goodsFields}
              <form.AppField name="alike">
                {(field) => (
                  <field.Switch
                    label={t`Also the others like it`}
                    hint={t`Every phone of this product and cost on the receipt`}
                  />
                )}
              </form.AppField>
              {!alike && codeFields}
            </>
          )
        }
      </form.Subscribe>
      <form.AppField name="qty">{() => <StrikeOutSwitch />}</form.AppField>
    </>
  );
  return (
    <FormSheet form={form} title={t`Correct this line`} onClose={onClose}>
      {isUnit ? unitFields : goodsFields}
      {!isUnit && (
        <form.AppField name="qty">
          {(field) => <field.Number label={t`Quantity`} hint={t`0 strikes the line out`} />}
        </form.AppField>
      )}
      <form.AppField name="reason">{(field) => <field.Text label={t`Reason`} />}</form.AppField>
    </FormSheet>
  );
}

function StrikeOutSwitch() {
  const { t } = useLingui();
  const { value, onChange } = useBinding<number>();
  return (
    <SwitchRow
      flush
      label={t`This phone never came`}
      value={value === 0}
      onChange={(isOut) => onChange(isOut ? 0 : 1)}
    />
  );
}

function ProductChoice({ line }: { line: StockReceiptLine }) {
  const { t } = useLingui();
  const { value, onChange } = useBinding<string>();
  const [isOpen, setOpen] = useState(false);
  const name = useRecord('products', value)?.name ?? line.name;
  return (
    <>
      <Section>
        <ListRow
          icon="package"
          title={name}
          subtitle={t`Change the product`}
          onPress={() => setOpen(true)}
        />
      </Section>
      {isOpen && (
        <ProductPicker
          title={t`Change the product`}
          only={({ service, serialTracked }) =>
            !service && serialTracked === (line.unitId !== null)
          }
          onPick={({ id }) => {
            onChange(id);
            setOpen(false);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
