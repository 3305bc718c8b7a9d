import { useLingui } from '@lingui/react/macro';
import {
  api,
  piecesIn,
  stillInTransit,
  sum,
  type Transfer,
  type TransferStep,
} from '@phone-retail/core';
import { useLocalSearchParams } from 'expo-router';
import { ArrivalNotice } from '@/areas/deposits';
import { PickedList, RequestNotice } from '@/areas/picking';
import { useApi, useCan, useDateTime, useNames } from '@/data';
import { Banner, KeyValue, Loaded, Money, Screen, Section } from '@/ui';
import { TransferBadge } from './TransferBadge';
import { useTransferKeys } from './TransferKeys';

export function TransferScreen() {
  const { t } = useLingui();
  const { transferId } = useLocalSearchParams<{ transferId: string }>();
  const query = useApi(api.getTransfer, { transferId }, { fresh: true });
  const { mainKeys, otherKeys } = useTransferKeys(query.data);
  return (
    <Screen title={t`Transfer note`} subtitle={query.data?.number} footer={mainKeys}>
      <Loaded query={query}>
        {(transfer) => (
          <>
            <Notices transfer={transfer} />
            {transfer.status === 'completed' && <ArrivalNotice />}
            <Goods transfer={transfer} />
            {otherKeys}
            <Particulars transfer={transfer} />
            <History steps={transfer.steps} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Notices({ transfer }: { transfer: Transfer }) {
  const { t } = useLingui();
  const { status, approval, fromStoreId, steps, lossReason } = transfer;
  const sender = useNames('stores')(fromStoreId);
  const count = piecesIn(stillInTransit(steps));
  if (status === 'completed') return null;
  const words =
    approval?.type === 'transfer_loss'
      ? {
          waiting: t`A write-off is waiting for approval at ${sender}: ${lossReason}`,
          rejected: t`The write-off was rejected`,
        }
      : { waiting: t`Waiting for approval at ${sender}.`, rejected: t`The transfer was rejected` };
  return (
    <>
      <RequestNotice request={approval} {...words} />
      {status === 'short' && approval?.status !== 'pending' && (
        <Banner
          tone="warning"
          icon="truck"
          title={t`${count} still in transit`}
          message={t`Receive them when they come. Otherwise the sender takes them back, or they are written off.`}
        />
      )}
    </>
  );
}

function Goods({ transfer: { lines, steps } }: { transfer: Transfer }) {
  const { t } = useLingui();
  const inTransit = stillInTransit(steps);
  if (steps.length === 0) return <PickedList title={t`Goods asked for`} items={lines} />;
  return inTransit.length > 0 && <PickedList title={t`Goods in transit`} items={inTransit} />;
}

function Particulars({ transfer }: { transfer: Transfer }) {
  const { t } = useLingui();
  const storeName = useNames('stores');
  const nameOf = useNames('colleagues');
  const dateTime = useDateTime();
  const seesCost = useCan('cost.view');
  const { lines, steps, note, lossReason } = transfer;
  const sent = steps[0]?.items;
  const isLoss = steps.at(-1)?.kind === 'write_off';
  return (
    <Section>
      <KeyValue label={t`Status`} value={<TransferBadge status={transfer.status} />} />
      <KeyValue label={t`Sending store`} value={storeName(transfer.fromStoreId)} />
      <KeyValue label={t`Receiving store`} value={storeName(transfer.toStoreId)} />
      <KeyValue label={t`Asked by`} value={nameOf(transfer.requestedBy)} />
      <KeyValue label={t`Time`} value={dateTime(transfer.createdAt)} />
      {sent && piecesIn(sent) < piecesIn(lines) && (
        <KeyValue label={t`Sent / asked for`} value={`${piecesIn(sent)} / ${piecesIn(lines)}`} />
      )}
      {sent && seesCost && (
        <KeyValue
          label={t`At cost`}
          value={<Money fen={sum(sent.map(({ value = 0 }) => value))} />}
        />
      )}
      {!!note && <KeyValue label={t`Note`} value={note} />}
      {isLoss && <KeyValue label={t`Why it is written off`} value={lossReason} />}
    </Section>
  );
}

function History({ steps }: { steps: TransferStep[] }) {
  const { t } = useLingui();
  const nameOf = useNames('colleagues');
  const dateTime = useDateTime();
  const names = {
    dispatch: t`Dispatched`,
    receive: t`Taken in`,
    recall: t`Taken back by the sender`,
    write_off: t`Written off in transit`,
  };
  return steps.map(({ id, kind, userId, at, items }) => (
    <PickedList
      key={id}
      title={`${names[kind]} · ${nameOf(userId)} · ${dateTime(at).slice(5)}`}
      items={items}
    />
  ));
}
