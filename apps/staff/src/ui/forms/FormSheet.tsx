import { useLingui } from '@lingui/react/macro';
import type { AnyFormApi } from '@tanstack/react-form';
import type { PropsWithChildren } from 'react';
import { Sheet } from '../overlays/Sheet';
import { formContext } from './context';
import { SubmitButton } from './SubmitButton';
import { useHasUnsavedChanges } from './useAppForm';
import { confirmDiscard } from './useLeaveGuard';

interface FormSheetProps extends PropsWithChildren {
  form: AnyFormApi;
  title: string;
  submitLabel?: string;
  onClose: () => void;
}

/** A short form over the screen, mounted while it is open. Closing asks before it drops what was typed. */
export function FormSheet({ form, title, submitLabel, onClose, children }: FormSheetProps) {
  const { t } = useLingui();
  const hasChanges = useHasUnsavedChanges(form);

  async function close() {
    if (!hasChanges || (await confirmDiscard())) onClose();
  }
  const footer = (
    <formContext.Provider value={form}>
      <SubmitButton label={submitLabel ?? t`Save`} />
    </formContext.Provider>
  );
  return (
    <Sheet open title={title} onClose={() => void close()} footer={footer}>
      {children}
    </Sheet>
  );
}
