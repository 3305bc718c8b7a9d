import { useLingui } from '@lingui/react/macro';
import { api, formatMoney, type CarrierService } from '@phone-retail/core';
import { useState } from 'react';
import { useApiPages, useCan } from '@/data';
import { Badge, Button, EmptyState, Money, PagedList, Pane, type Column } from '@/ui';
import { useServiceKindNames } from './names';
import { ServiceSheet } from './ServiceSheet';

const commissionOf = ({ commissionEach, commissionPct }: CarrierService) =>
  [commissionEach && formatMoney(commissionEach), commissionPct && `${commissionPct}%`]
    .filter(Boolean)
    .join(' + ');

export function Services({ carrierId }: { carrierId: string }) {
  const { t } = useLingui();
  const pages = useApiPages(api.listCarrierServices, { carrierId });
  const [editing, setEditing] = useState<{ service?: CarrierService } | null>(null);
  const mayEdit = useCan('deals.configure');
  const kindNames = useServiceKindNames();

  const priceOf = ({ active, price }: CarrierService) =>
    active ? <Money bold fen={price} /> : <Badge label={t`No longer used`} />;
  const columns: Column<CarrierService>[] = [
    { title: t`Service's name`, flex: 2, cell: ({ name }) => name },
    { title: t`Kind of service`, width: 110, cell: ({ kind }) => kindNames[kind] },
    { title: t`Carrier's commission`, width: 170, align: 'right', cell: commissionOf },
    {
      title: t`Contract-phone subsidy`,
      width: 140,
      align: 'right',
      cell: ({ handsetSubsidy }) => handsetSubsidy > 0 && <Money fen={handsetSubsidy} />,
    },
    { title: t`Amount to take`, width: 140, align: 'right', cell: priceOf },
  ];
  return (
    <Pane
      scroll={false}
      footer={
        mayEdit && (
          <Button
            variant="primary"
            icon="plus"
            label={t`Add a service`}
            onPress={() => setEditing({})}
          />
        )
      }
    >
      <PagedList
        label={t`Services on offer`}
        pages={pages}
        columns={columns}
        row={(service) => {
          const commission = commissionOf(service);
          const subtitle = [kindNames[service.kind], commission && t`earns ${commission}`]
            .filter(Boolean)
            .join(' · ');
          return { title: service.name, subtitle, trailing: priceOf(service) };
        }}
        onPress={mayEdit ? (service) => setEditing({ service }) : undefined}
        empty={
          <EmptyState
            icon="phone"
            title={t`No services yet`}
            message={t`Add each plan, SIM card, top-up and broadband offer, with what it earns.`}
          />
        }
      />
      {editing && (
        <ServiceSheet carrierId={carrierId} {...editing} onClose={() => setEditing(null)} />
      )}
    </Pane>
  );
}
