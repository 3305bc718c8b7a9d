import { useLingui } from '@lingui/react/macro';
import type { Colleague, PinProof } from '@phone-retail/core';
import { useState } from 'react';
import { useCollection, useWorkplace } from '@/data';
import {
  Banner,
  Button,
  EmptyState,
  Keypad,
  ListRow,
  PinDots,
  Section,
  Sheet,
  Text,
  useAction,
} from '@/ui';

const PIN_LENGTH = 6;

/** The active staff of the current store. */
export function useColleaguesHere(): Colleague[] {
  const { storeId } = useWorkplace();
  return useCollection('colleagues').filter(
    ({ active, allStores, storeIds }) => active && (allStores || storeIds.includes(storeId)),
  );
}

interface PinSheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  eligible?: (colleague: Colleague) => boolean;
  /** If it throws, the reason shows and the PIN can be typed again. */
  onPin: (proof: PinProof) => Promise<unknown>;
}

/** A colleague picks their name and types their PIN on this till. */
export function PinSheet({ open, title, onClose, ...entry }: PinSheetProps) {
  return (
    <Sheet open={open} title={title} onClose={onClose}>
      <PinEntry {...entry} />
    </Sheet>
  );
}

function PinEntry({ eligible = () => true, onPin }: Pick<PinSheetProps, 'eligible' | 'onPin'>) {
  const { t } = useLingui();
  const { userId } = useWorkplace();
  const people = useColleaguesHere().filter(
    (person) => person.id !== userId && person.hasPin && eligible(person),
  );
  const [chosen, setChosen] = useState<Colleague | null>(null);
  const [pin, setPin] = useState('');
  const [refusal, setRefusal] = useState<string | null>(null);
  const { run } = useAction(setRefusal);
  const person = people.length === 1 ? people[0] : chosen;

  if (people.length === 0) {
    return (
      <EmptyState
        icon="key-round"
        title={t`Nobody here has set a PIN`}
        message={t`Each person sets their own, under My account.`}
      />
    );
  }
  if (!person) {
    return (
      <Section>
        {people.map((each) => (
          <ListRow key={each.id} icon="user" title={each.name} onPress={() => setChosen(each)} />
        ))}
      </Section>
    );
  }

  const { id, name } = person;
  function type(digits: string) {
    setPin(digits);
    setRefusal(null);
    if (digits.length === PIN_LENGTH)
      run(() => onPin({ userId: id, pin: digits }).finally(() => setPin('')));
  }
  return (
    <>
      <Text align="center">{t`${name}, enter your PIN`}</Text>
      <PinDots typed={pin.length} />
      {refusal && <Banner tone="danger" message={refusal} />}
      <Keypad mode="pin" maxLength={PIN_LENGTH} value={pin} onChange={type} />
      {people.length > 1 && (
        <Button variant="quiet" label={t`Someone else`} onPress={() => setChosen(null)} />
      )}
    </>
  );
}
