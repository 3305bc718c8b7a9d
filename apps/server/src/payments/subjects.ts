import type { Work } from '../platform';
import type { PaymentRow, SubjectType } from './tables';

/** What this area is told about the things that get paid for. It knows nothing else of them. */
export interface PaymentSubject {
  /** Taken before a payment changes, so that settling it and editing its subject cannot cross. */
  lock(work: Work, subjectId: string): Promise<unknown>;
  /** May be called again for the same change. */
  paymentChanged(work: Work, subjectId: string): Promise<void>;
}

export type PaymentSubjects = Partial<Record<SubjectType, PaymentSubject>>;

export function subjectOf(
  subjects: PaymentSubjects,
  { subjectType, subjectId }: Pick<PaymentRow, 'subjectType' | 'subjectId'>,
) {
  const subject = subjects[subjectType];
  if (!subject) throw new Error(`Nothing answers for payments of the type ${subjectType}`);
  return {
    lock: (work: Work) => subject.lock(work, subjectId),
    paymentChanged: (work: Work) => subject.paymentChanged(work, subjectId),
  };
}
