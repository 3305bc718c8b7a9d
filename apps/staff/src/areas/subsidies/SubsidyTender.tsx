import { useLingui } from '@lingui/react/macro';
import {
  Amount,
  api,
  formatMoney,
  isRunning,
  obstacleToSubsidy,
  subsidyOn,
  VoucherFields,
  type Order,
  type OrderLine,
  type SubsidyScheme,
} from '@phone-retail/core';
import { useState } from 'react';
import type { TenderProps } from '@/areas/deals';
import { command, describeProblem, useApi, useToday } from '@/data';
import {
  EmptyState,
  FormSheet,
  KeyValue,
  ListRow,
  Loaded,
  Money,
  Section,
  Sheet,
  useAppForm,
} from '@/ui';
import { besideVoucherFields, useVoucherFields } from './voucher-fields';

interface Offer {
  line: OrderLine;
  scheme: SubsidyScheme;
}

/** Each line under each running scheme that covers its category, with what stands in its way. */
function offersFor({ lines, payments }: Order, schemes: readonly SubsidyScheme[], day: string) {
  const isSubsidised = ({ id }: OrderLine) =>
    payments.some(({ method, lineId }) => method === 'subsidy' && lineId === id);
  return lines
    .flatMap((line) =>
      schemes.map((scheme) => ({
        line,
        scheme,
        obstacle:
          obstacleToSubsidy(scheme, line, day) ??
          (isSubsidised(line) ? ('subsidy_line_taken' as const) : null),
      })),
    )
    .filter(({ obstacle }) => obstacle !== 'subsidy_wrong_goods');
}

export function SubsidyTender(props: TenderProps) {
  const { t } = useLingui();
  const query = useApi(api.listSubsidySchemes, {});
  const today = useToday();
  const [chosen, setChosen] = useState<Offer | null>(null);
  const running = query.data?.items.filter((scheme) => isRunning(scheme, today)) ?? [];
  const offers = offersFor(props.order, running, today);

  // A sole offer needs no choosing. It stays chosen while its payment comes in.
  const [sole, ...others] = offers.filter(({ obstacle }) => !obstacle);
  if (!chosen && sole && others.length === 0) setChosen(sole);
  if (chosen) return <VoucherSheet {...props} {...chosen} />;

  const nothing = (
    <EmptyState
      icon="percent"
      title={t`No subsidy applies`}
      message={describeProblem(running.length > 0 ? 'subsidy_wrong_goods' : 'subsidy_not_running')}
    />
  );
  const choices = (
    <Section>
      {offers.map(({ line, scheme, obstacle }) => (
        <ListRow
          key={line.id + scheme.id}
          title={line.name}
          subtitle={obstacle ? describeProblem(obstacle) : scheme.name}
          trailing={!obstacle && <Money bold fen={subsidyOn(line.total, scheme)} />}
          onPress={obstacle ? undefined : () => setChosen({ line, scheme })}
        />
      ))}
    </Section>
  );
  return (
    <Sheet open title={t`Government subsidy`} onClose={props.onClose}>
      <Loaded query={query}>{() => (offers.length > 0 ? choices : nothing)}</Loaded>
    </Sheet>
  );
}

function VoucherSheet({ line, scheme, due, onPay, onClose }: TenderProps & Offer) {
  const { t } = useLingui();
  const { fields, messages } = useVoucherFields();
  const computed = subsidyOn(line.total, scheme);
  const form = useAppForm({
    schema: VoucherFields.extend({ amount: Amount.min(1).max(Math.min(due, line.total)) }),
    defaultValues: { voucherNumber: '', buyerName: '', idNumber: '', phone: '', amount: computed },
    messages,
    async onSubmit({ amount, ...voucher }) {
      const { id } = await command(api.enterSubsidyVoucher, { ...voucher, schemeId: scheme.id });
      const terms = { amount, refId: id, lineId: line.id, reference: voucher.voucherNumber };
      await onPay(terms).catch(besideVoucherFields);
    },
  });
  const formula = formatMoney(computed);

  return (
    <FormSheet form={form} title={scheme.name} submitLabel={t`Apply the subsidy`} onClose={onClose}>
      <KeyValue flush label={line.name} value={<Money bold fen={line.total} />} />
      {fields.map(([name, props]) => (
        <form.AppField key={name} name={name}>
          {(field) => <field.Text {...props} />}
        </form.AppField>
      ))}
      <form.AppField name="amount">
        {(field) => (
          <field.Money
            label={t`Subsidy on the voucher`}
            hint={t`The scheme gives ${formula}. If the voucher differs, the voucher counts.`}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
