import { useLingui } from '@lingui/react/macro';
import type { ClaimStatus, SubsidyClaim } from '@phone-retail/core';
import { router } from 'expo-router';
import { useDateTime, useNames } from '@/data';
import { Badge, Money, type Column, type ListRowProps } from '@/ui';
import { useClaimBadges } from './names';

export const openClaim = ({ id }: { id: string }) => router.push(`/subsidies/${id}`);

export const ClaimBadge = ({ status }: { status: ClaimStatus }) => (
  <Badge {...useClaimBadges()[status]} />
);

/** How claims read in a list, as rows and as a table. */
export function useClaimList() {
  const { t } = useLingui();
  const dateTime = useDateTime();
  const storeName = useNames('stores');
  const amount = (claim: SubsidyClaim) => <Money bold fen={claim.amount} />;
  const badge = (claim: SubsidyClaim) => <ClaimBadge status={claim.status} />;

  const columns: Column<SubsidyClaim>[] = [
    { title: t`Time`, width: 170, cell: (claim) => dateTime(claim.createdAt) },
    { title: t`Store`, cell: (claim) => storeName(claim.storeId) },
    { title: t`Product`, flex: 2, cell: (claim) => claim.productName },
    { title: t`Subsidy buyer`, width: 110, cell: (claim) => claim.buyerName },
    { title: t`Status`, width: 130, cell: badge },
    { title: t`Subsidy`, width: 110, align: 'right', cell: amount },
  ];
  const row = (claim: SubsidyClaim): ListRowProps => ({
    title: claim.productName,
    subtitle: `${dateTime(claim.createdAt).slice(5)} · ${claim.buyerName}`,
    trailing: (
      <>
        {amount(claim)}
        {badge(claim)}
      </>
    ),
  });
  return { columns, row };
}
