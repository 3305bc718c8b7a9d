import { useLingui } from '@lingui/react/macro';
import { api, type ApprovalType } from '@phone-retail/core';
import { useState } from 'react';
import { PinSheet } from '@/areas/accounts';
import { command } from '@/data';
import { Button } from '@/ui';
import { deadlineFor } from './deadline';

/** The key for a manager who is standing at the till. */
export function ApproveByPin({ approvalId, type }: { approvalId: string; type: ApprovalType }) {
  const { t } = useLingui();
  const [isOpen, setOpen] = useState(false);
  // The usual words name the store's manager, who by default may not approve credit.
  const label = type === 'credit' ? t`Approve credit here by PIN` : t`Approve here by PIN`;
  return (
    <>
      <Button
        variant="primary"
        size="large"
        icon="key-round"
        label={label}
        onPress={() => setOpen(true)}
      />
      <PinSheet
        open={isOpen}
        title={label}
        onClose={() => setOpen(false)}
        eligible={(person) => person.approves.includes(type)}
        onPin={(approver) =>
          command(
            api.decideApprovalByPin,
            { approvalId, status: 'approved', approver },
            deadlineFor(type),
          )
        }
      />
    </>
  );
}
