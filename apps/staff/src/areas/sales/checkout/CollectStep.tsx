import { useLingui } from '@lingui/react/macro';
import {
  accountFor,
  api,
  MIN_FOR_INSTALMENTS,
  type Instalments,
  formatMoney,
  holdsMoney,
  normalizeCode,
  ticketDue,
  walletOf,
  type Fen,
  type Provider,
} from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useFailureAdvice, useMethodNames } from '@/areas/payments';
import { SampleCodes, ScanSheet, usePaymentSamples, Viewfinder } from '@/areas/scanning';
import { describeProblem, useApi, useOnline, useWorkplace } from '@/data';
import { playFeedback } from '@/device/feedback';
import { useScannerGun } from '@/device/scanner';
import { Banner, Button, LoadingState, Pane, Row, Text, useAction, useLayout } from '@/ui';
import { useTicket } from '../ticket';
import { useCounter } from '../useCounter';
import { CashKeys } from './CashKeys';
import { CashSheet } from './CashSheet';
import { InstalmentChoice } from './InstalmentChoice';
import { OutsideSheet } from './OutsideSheet';
import { SplitSheet } from './SplitSheet';
import { ServeNext } from './WaitingSteps';

const WALLETS = ['wechat', 'alipay'] as const;

const HALF_ROW = { minWidth: '45%' } as const;

const isPaymentCode = (code: string) => walletOf(code) !== null;

export function CollectStep() {
  const { t } = useLingui();
  const { ticket } = useTicket();
  const counter = useCounter();
  const online = useOnline();
  const isPhone = useLayout() === 'phone';
  const names = useMethodNames();
  const advice = useFailureAdvice();
  const samples = usePaymentSamples();
  const accounts = useApi(api.listPaymentAccounts, {}).data?.items;
  const [sheet, setSheet] = useState<'scan' | 'cash' | 'outside' | 'split' | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [instalments, setInstalments] = useState<Instalments | undefined>(undefined);
  const [part, setPart] = useState<{ amount: Fen; outOf: Fen } | null>(null);
  const { storeId } = useWorkplace();
  const [hasCamera, setHasCamera] = useState(true);
  const { busy, run } = useAction(refuse);
  const gunField = useScannerGun(takeCode);

  const owed = ticketDue(ticket);
  // A part is agreed out of what was owed then, so it lapses once that changes.
  const due = part?.outOf === owed ? part.amount : owed;
  const { order } = ticket;
  const lastFailure = order?.payments.at(-1)?.failure;

  function refuse(reason: string) {
    playFeedback('refused');
    setRefusal(reason);
  }
  function obstacleTo(wallet: Provider): string | null {
    if (!online) return t`Payment needs a connection`;
    return accounts && !accountFor(accounts, wallet, storeId)
      ? describeProblem('provider_not_set_up', names[wallet])
      : null;
  }
  function pay(payment: () => Promise<void>) {
    setRefusal(null);
    setSheet(null);
    run(payment);
  }

  function takeCode(scanned: string) {
    const code = normalizeCode(scanned);
    const wallet = walletOf(code);
    if (!wallet) return refuse(describeProblem('payment_code_invalid'));
    if (wallet === 'unionpay')
      return refuse(t`UnionPay codes are not accepted. Ask for WeChat Pay or Alipay.`);
    const obstacle = obstacleTo(wallet);
    if (obstacle) refuse(obstacle);
    else pay(() => counter.charge({ method: wallet, amount: due, authCode: code, instalments }));
  }
  function chooseWallet(wallet: Provider) {
    const obstacle = obstacleTo(wallet);
    setRefusal(obstacle);
    if (!obstacle) setSheet('scan');
  }
  function chargeCard() {
    const obstacle = obstacleTo('card');
    if (obstacle) refuse(obstacle);
    else pay(() => counter.charge({ method: 'card', amount: due }));
  }
  const takeCash = (tendered: Fen) =>
    pay(() => counter.takeInHand({ method: 'cash', amount: Math.min(tendered, due), tendered }));

  const cashKeys = (
    <CashKeys due={due} disabled={busy} onTake={takeCash} onOtherAmount={() => setSheet('cash')} />
  );
  const hasTerminal = accounts && accountFor(accounts, 'card', storeId);
  const partOnly = formatMoney(due);
  const showsCamera = isPhone && hasCamera && online && !sheet && Boolean(accounts?.length);

  return (
    <Pane footer={cashKeys}>
      {busy ? (
        <LoadingState label={t`Taking the payment`} />
      ) : (
        <>
          {refusal && <Banner tone="danger" message={refusal} />}
          {!refusal && lastFailure && (
            <Banner tone="danger" title={t`Not paid`} message={advice[lastFailure]} />
          )}
          {due < owed && (
            <Banner
              tone="warning"
              message={t`This payment takes ${partOnly} only.`}
              action={{ label: t`Take it all`, onPress: () => setPart(null) }}
            />
          )}
          <Text variant="secondary" muted>
            {online ? t`Scan the customer's payment code` : t`Offline: cash only`}
          </Text>
          {showsCamera && (
            <Viewfinder
              onCode={(code) => isPaymentCode(code) && takeCode(code)}
              onFault={() => setHasCamera(false)}
            />
          )}
          <SampleCodes samples={samples} onScan={takeCode} />
          <Row>
            {WALLETS.map((wallet) => (
              <Button
                key={wallet}
                grow
                icon="scan-line"
                label={names[wallet]}
                dimmed={obstacleTo(wallet) !== null}
                onPress={() => chooseWallet(wallet)}
              />
            ))}
          </Row>
          <Row wrap>
            {hasTerminal && (
              <Button
                grow
                icon="credit-card"
                label={names.card}
                style={HALF_ROW}
                dimmed={!online}
                onPress={chargeCard}
              />
            )}
            <Button
              grow
              label={t`Paid outside the system`}
              style={HALF_ROW}
              disabled={due === 0}
              onPress={() => setSheet('outside')}
            />
            <Button
              grow
              label={t`Split the payment`}
              style={HALF_ROW}
              disabled={!online || owed < 2}
              onPress={() => setSheet('split')}
            />
          </Row>
          {due >= MIN_FOR_INSTALMENTS && !obstacleTo('alipay') && (
            <InstalmentChoice value={instalments} onChange={setInstalments} />
          )}
          {order && holdsMoney(order.payments) && (
            <Row>
              <ServeNext />
              <Button
                grow
                variant="danger"
                label={t`Void and refund`}
                onPress={() => router.push(`/return/${order.id}`)}
              />
            </Row>
          )}
        </>
      )}
      {gunField}
      <ScanSheet
        open={sheet === 'scan'}
        title={t`Scan the customer's payment code`}
        onClose={() => setSheet(null)}
        onScan={takeCode}
        prefer={isPaymentCode}
        samples={samples}
      />
      {sheet === 'outside' && (
        <OutsideSheet
          due={due}
          onTake={(money) => pay(() => counter.takeInHand({ ...money, method: 'outside' }))}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'split' && (
        <SplitSheet
          due={owed}
          onChoose={(amount) => setPart({ amount, outOf: owed })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'cash' && <CashSheet due={due} onTake={takeCash} onClose={() => setSheet(null)} />}
    </Pane>
  );
}
