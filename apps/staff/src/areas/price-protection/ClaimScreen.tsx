import { useLingui } from '@lingui/react/macro';
import {
  api,
  dayOf,
  formatMoney,
  PriceCut,
  type Fen,
  type Product,
  type ProtectedUnit,
} from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { ProductPicker, TickList, useTicks } from '@/areas/catalog';
import { SupplierChoice, type ChosenSupplier } from '@/areas/purchasing';
import { command, newId, till, useApi, useWorkplace } from '@/data';
import {
  Banner,
  Button,
  EmptyState,
  ListRow,
  Loaded,
  Pane,
  Screen,
  Section,
  SplitView,
  useAction,
  useAppForm,
  useLayout,
} from '@/ui';
import { useUnitWording } from './useUnitWording';

const Terms = api.claimPriceProtection.input.pick({
  wholeModel: true,
  day: true,
  time: true,
  cut: true,
  note: true,
});
type Claim = PriceCut & { cut: Fen; note?: string | undefined };

export function ClaimScreen() {
  const { t } = useLingui();
  const isPhone = useLayout() === 'phone';
  const { company } = useWorkplace();
  const [supplier, setSupplier] = useState<ChosenSupplier | null>(null);
  const [product, setProduct] = useState<Product | null>(null);
  const [isPicking, setPicking] = useState(false);
  const [claim, setClaim] = useState<Claim | null>(null);
  const [lacksChoice, setLacksChoice] = useState(false);
  const form = useAppForm({
    schema: Terms,
    defaultValues: {
      wholeModel: true,
      day: dayOf(till.now(), company.timeZone),
      time: '00:00',
      cut: null as Fen | null,
      note: '',
    },
    messages: { time: t`Write it like 09:30.` },
    onSubmit(terms) {
      setLacksChoice(!supplier || !product);
      if (supplier && product)
        setClaim({ ...terms, supplierId: supplier.id, productId: product.id });
    },
  });

  const terms = (
    <Pane
      footer={
        <form.AppForm>
          <form.SubmitButton label={t`Find the phones`} />
        </form.AppForm>
      }
    >
      {lacksChoice && <Banner tone="danger" message={t`Choose the supplier and the phone.`} />}
      <Section>
        <SupplierChoice value={supplier} onChange={setSupplier} />
        <ListRow
          icon="smartphone"
          title={product?.name ?? t`Choose the phone`}
          onPress={() => setPicking(true)}
        />
      </Section>
      <Section padded>
        <form.AppField name="wholeModel">
          {(field) => <field.Switch label={t`All its colours and sizes`} />}
        </form.AppField>
        <form.AppField name="cut">
          {(field) => <field.Money label={t`Cut on each phone`} />}
        </form.AppField>
        <form.AppField name="day">{(field) => <field.Day label={t`Cut-off day`} />}</form.AppField>
        <form.AppField name="time">
          {(field) => <field.Text label={t`Cut-off time`} />}
        </form.AppField>
        <form.AppField name="note">{(field) => <field.Text label={t`Note`} />}</form.AppField>
      </Section>
    </Pane>
  );
  return (
    <Screen
      title={t`Claim a price cut`}
      scroll={false}
      back={isPhone && claim ? () => setClaim(null) : undefined}
    >
      <SplitView
        list={terms}
        detail={claim && <Unsold key={JSON.stringify(claim)} claim={claim} />}
        placeholder={
          <EmptyState icon="shield-check" title={t`The phones that were unsold show here`} />
        }
      />
      {isPicking && (
        <ProductPicker
          title={t`Choose the phone`}
          only={({ serialTracked }) => serialTracked}
          onPick={(picked) => {
            setProduct(picked);
            setPicking(false);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}

function Unsold({ claim }: { claim: Claim }) {
  const { t } = useLingui();
  const query = useApi(api.findProtectedUnits, PriceCut.parse(claim), { fresh: true });
  return (
    <Loaded query={query}>
      {({ units }) =>
        units.length > 0 ? (
          <Choice claim={claim} units={units} />
        ) : (
          <EmptyState
            icon="search"
            title={t`None was unsold then`}
            message={t`Only phones received from this supplier, and not yet claimed for this cut-off, count.`}
          />
        )
      }
    </Loaded>
  );
}

function Choice({ claim, units }: { claim: Claim; units: ProtectedUnit[] }) {
  const { t } = useLingui();
  const [id] = useState(newId);
  const ticks = useTicks(true);
  const describe = useUnitWording();
  const { busy, run } = useAction();
  const unitIds = units.map((unit) => unit.id).filter(ticks.has);
  const qty = unitIds.length;
  const credit = formatMoney(qty * claim.cut);

  async function submit() {
    await command(api.claimPriceProtection, { ...claim, id, unitIds });
    router.replace(`/price-protection/${id}`);
  }
  return (
    <Pane
      scroll={false}
      footer={
        <Button
          variant="primary"
          size="large"
          label={t`Claim ${credit} on ${qty} phones`}
          disabled={qty === 0}
          loading={busy}
          onPress={() => run(submit)}
        />
      }
    >
      <TickList
        items={units}
        ticks={ticks}
        row={(unit) => ({ label: unit.imei, hint: describe(unit) })}
      />
    </Pane>
  );
}
