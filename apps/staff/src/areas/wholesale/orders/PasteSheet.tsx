import { useLingui } from '@lingui/react/macro';
import { pickListed } from '@phone-retail/core';
import { useState } from 'react';
import { describeProblem, useStock } from '@/data';
import { Banner, Button, confirmDiscard, ListRow, Section, Sheet, TextField } from '@/ui';
import type { WholesaleDraft } from './useWholesaleDraft';

const REFUSALS_SHOWN = 20;

export function PasteSheet({
  draft: { goods, unitFault },
  onClose,
}: {
  draft: WholesaleDraft;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const stock = useStock();
  const [text, setText] = useState('');
  const { items, refusals } = pickListed(text, goods.items, (code) => stock.match(code), unitFault);
  const [count, refused] = [items.length, refusals.length];

  async function close() {
    if (text === '' || (await confirmDiscard())) onClose();
  }
  /** What was refused stays in the field, to be put right. */
  function add() {
    goods.setItems([...items.reverse(), ...goods.items]);
    if (refused === 0) onClose();
    else setText(refusals.map(({ code }) => code).join('\n'));
  }
  return (
    <Sheet
      open
      title={t`Paste IMEIs`}
      onClose={() => void close()}
      footer={
        <>
          {refused > 0 && <Banner tone="warning" message={t`${refused} cannot be added.`} />}
          <Button
            variant="primary"
            label={t`Add ${count} phones`}
            disabled={count === 0}
            onPress={add}
          />
        </>
      }
    >
      <TextField
        multiline
        autoFocus
        autoCorrect={false}
        label={t`List of IMEIs`}
        hint={t`From Excel or a chat, in any mix of models.`}
        value={text}
        onChange={setText}
      />
      {refused > 0 && (
        <Section>
          {refusals.slice(0, REFUSALS_SHOWN).map(({ code, why }, index) => (
            <ListRow
              key={index}
              title={code}
              subtitle={
                why === 'unit_unknown' ? t`Not in this store's stock.` : describeProblem(why, code)
              }
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
