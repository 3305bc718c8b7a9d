import { useLingui } from '@lingui/react/macro';
import { api, SubscriberFields, sum, type CarrierClaim } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { ReasonSheet } from '@/areas/purchasing';
import { command, useDateTime } from '@/data';
import {
  Button,
  FormSheet,
  KeyValue,
  ListRow,
  Money,
  Section,
  Sheet,
  Text,
  useAppForm,
} from '@/ui';

interface SheetProps {
  carrierId: string;
  onClose: () => void;
}

interface ClaimSheetProps extends SheetProps {
  claim: CarrierClaim;
  title: string;
  onAccept: () => void;
}

export function ClaimSheet({ carrierId, claim, title, onAccept, onClose }: ClaimSheetProps) {
  const { t } = useLingui();
  const dateTime = useDateTime();
  const [isCorrecting, setCorrecting] = useState(false);
  const { mobile, orderId, orderNumber, collected, status } = claim;
  const leaveFor = (next: () => void) => () => {
    onClose();
    next();
  };
  if (isCorrecting) return <MobileSheet carrierId={carrierId} claim={claim} onClose={onClose} />;

  const footer = status !== 'matched' && (
    <Button variant="primary" label={t`Accept the carrier's figure`} onPress={leaveFor(onAccept)} />
  );
  return (
    <Sheet open title={title} onClose={onClose} footer={footer}>
      <Section>
        <KeyValue label={t`Mobile number`} value={mobile ?? '—'} />
        <KeyValue label={t`Time`} value={dateTime(claim.at)} />
        {collected !== 0 && (
          <KeyValue label={t`Collected for the carrier`} value={<Money fen={collected} />} />
        )}
        <KeyValue label={t`It should pay`} value={<Money fen={claim.expected} />} />
        <KeyValue label={t`It has stated`} value={<Money fen={claim.stated} />} />
      </Section>
      {orderId ? (
        <Section>
          <ListRow
            icon="receipt-text"
            title={orderNumber ?? ''}
            onPress={leaveFor(() => router.push(`/orders/${orderId}`))}
          />
          <ListRow
            icon="pencil"
            title={t`Correct the number`}
            onPress={() => setCorrecting(true)}
          />
        </Section>
      ) : (
        <Text
          muted
        >{t`No sale explains this. If a sale's number was mistyped, correct it there and the two are matched.`}</Text>
      )}
    </Sheet>
  );
}

function MobileSheet({ carrierId, claim, onClose }: SheetProps & { claim: CarrierClaim }) {
  const { t } = useLingui();
  const form = useAppForm({
    schema: SubscriberFields,
    defaultValues: { mobile: claim.mobile ?? '' },
    messages: { mobile: t`Enter the whole number, in digits.` },
    async onSubmit({ mobile }) {
      await command(api.correctClaimMobile, { carrierId, carrierClaimId: claim.id, mobile });
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t`Correct the number`} onClose={onClose}>
      <form.AppField name="mobile">
        {(field) => <field.Text submitOnEnter label={t`Mobile number`} inputMode="tel" />}
      </form.AppField>
    </FormSheet>
  );
}

export function AcceptanceSheet({
  carrierId,
  claims,
  onClose,
}: SheetProps & { claims: CarrierClaim[] }) {
  const { t } = useLingui();
  const seen = claims.map(({ id, expected, stated }) => ({ id, expected, stated }));
  const difference = sum(seen.map(({ expected, stated }) => stated - expected));
  return (
    <ReasonSheet
      title={t`Accept the carrier's figure`}
      submitLabel={t`Book the difference`}
      onSubmit={(reason) => command(api.acceptStatedAmounts, { carrierId, claims: seen, reason })}
      onClose={onClose}
    >
      <KeyValue flush label={t`Change in what it owes`} value={<Money bold fen={difference} />} />
      <Text variant="secondary" muted>{t`Leave it if more is to come on a later statement.`}</Text>
    </ReasonSheet>
  );
}
