import { useLingui } from '@lingui/react/macro';
import {
  accountFor,
  api,
  MIN_FOR_INSTALMENTS,
  type Instalments,
  normalizeCode,
  walletOf,
  type Fen,
  type InHandMethod,
  type NewMoney,
  type PaymentFailure,
  type Provider,
} from '@phone-retail/core';
import { useState, type ReactNode } from 'react';
import { SampleCodes, ScanSheet, usePaymentSamples, Viewfinder } from '@/areas/scanning';
import { describeProblem, useApi, useOnline, useWorkplace } from '@/data';
import { playFeedback } from '@/device/feedback';
import { useScannerGun } from '@/device/scanner';
import { Banner, Button, LoadingState, Row, Text, useAction, useLayout } from '@/ui';
import { CashKeys } from './CashKeys';
import { CashSheet } from './CashSheet';
import { InstalmentChoice } from './InstalmentChoice';
import { useFailureAdvice, useMethodNames } from './names';
import { OutsideSheet } from './OutsideSheet';

const WALLETS = ['wechat', 'alipay'] as const;

export const HALF_ROW = { minWidth: '45%' } as const;

const isPaymentCode = (code: string) => walletOf(code) !== null;

interface WaysToPayProps {
  due: Fen;
  lastFailure: PaymentFailure | null | undefined;
  onInHand: (
    money: Pick<NewMoney, 'amount' | 'tendered' | 'reference'> & { method: InHandMethod },
  ) => Promise<void>;
  /** A wallet, or the card terminal. */
  onCharge: (money: Omit<NewMoney, 'id'>) => Promise<void>;
  /** Not even cash can be taken offline. */
  needsServer?: boolean;
  /** Shown first. */
  notice?: ReactNode;
  /** Beside the keys for a card and for money paid outside. */
  moreKeys?: ReactNode;
  children?: ReactNode;
  /** Something of the caller's is open on top, so the camera rests. */
  covered?: boolean;
  /** Puts the ways in a pane or a sheet. */
  frame: (ways: ReactNode, cashKeys: ReactNode) => ReactNode;
}

/** Takes one payment of money: by a scanned wallet, by card, in cash, or outside the system. */
export function WaysToPay({
  due,
  lastFailure,
  onInHand,
  onCharge,
  notice,
  moreKeys,
  children,
  covered,
  needsServer,
  frame,
}: WaysToPayProps) {
  const { t } = useLingui();
  const online = useOnline();
  const isPhone = useLayout() === 'phone';
  const names = useMethodNames();
  const advice = useFailureAdvice();
  const samples = usePaymentSamples();
  const accounts = useApi(api.listPaymentAccounts, {}).data?.items;
  const [sheet, setSheet] = useState<'scan' | 'cash' | 'outside' | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [instalments, setInstalments] = useState<Instalments | undefined>(undefined);
  const { storeId } = useWorkplace();
  const [hasCamera, setHasCamera] = useState(true);
  const { busy, run } = useAction(refuse);
  const gunField = useScannerGun(takeCode);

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
    else pay(() => onCharge({ method: wallet, amount: due, authCode: code, instalments }));
  }
  function chooseWallet(wallet: Provider) {
    const obstacle = obstacleTo(wallet);
    setRefusal(obstacle);
    if (!obstacle) setSheet('scan');
  }
  function chargeCard() {
    const obstacle = obstacleTo('card');
    if (obstacle) refuse(obstacle);
    else pay(() => onCharge({ method: 'card', amount: due }));
  }
  const takeCash = (tendered: Fen) =>
    pay(() => onInHand({ method: 'cash', amount: Math.min(tendered, due), tendered }));

  const cashKeys = (
    <CashKeys
      due={due}
      disabled={busy || Boolean(needsServer && !online)}
      onTake={takeCash}
      onOtherAmount={() => setSheet('cash')}
    />
  );
  const whileOffline = needsServer ? t`Payment needs a connection` : t`Offline: cash only`;
  const hasTerminal = accounts && accountFor(accounts, 'card', storeId);
  const showsCamera =
    isPhone && hasCamera && online && !sheet && !covered && Boolean(accounts?.length);

  const ways = (
    <>
      {busy ? (
        <LoadingState label={t`Taking the payment`} />
      ) : (
        <>
          {refusal && <Banner tone="danger" message={refusal} />}
          {!refusal && lastFailure && (
            <Banner tone="danger" title={t`Not paid`} message={advice[lastFailure]} />
          )}
          {notice}
          <Text variant="secondary" muted>
            {online ? t`Scan the customer's payment code` : whileOffline}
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
            {moreKeys}
          </Row>
          {due >= MIN_FOR_INSTALMENTS && !obstacleTo('alipay') && (
            <InstalmentChoice value={instalments} onChange={setInstalments} />
          )}
          {children}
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
          onTake={(money) => pay(() => onInHand({ ...money, method: 'outside' }))}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'cash' && <CashSheet due={due} onTake={takeCash} onClose={() => setSheet(null)} />}
    </>
  );
  return frame(ways, cashKeys);
}
