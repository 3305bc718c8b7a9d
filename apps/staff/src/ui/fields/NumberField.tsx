import { useLingui } from '@lingui/react/macro';
import { parseYuan, toYuan } from '@phone-retail/core';
import { useState } from 'react';
import { parseNumber } from './parseNumber';
import { TextField, type TextFieldProps } from './TextField';

export interface NumericProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null;
  /** Null while the field is empty. */
  onChange: (value: number | null) => void;
  /** Called in place of `onChange(null)` when there is text, but it is no number. */
  onUnreadable?: () => void;
}

/** Typed in yuan, held in fen. */
export function MoneyField(props: NumericProps) {
  const { t } = useLingui();
  return (
    <NumericField
      prefix="¥"
      inputMode="decimal"
      parse={parseYuan}
      format={toYuan}
      advice={t`Enter an amount, such as 19.90`}
      {...props}
    />
  );
}

export function NumberField({ decimals = 0, ...props }: NumericProps & { decimals?: number }) {
  const { t } = useLingui();
  return (
    <NumericField
      inputMode={decimals > 0 ? 'decimal' : 'numeric'}
      parse={(text) => parseNumber(text, decimals)}
      format={String}
      advice={
        decimals > 0 ? t`Enter a number with at most ${decimals} decimals` : t`Enter a whole number`
      }
      {...props}
    />
  );
}

interface Notation {
  parse: (text: string) => number | null;
  format: (value: number) => string;
  advice: string;
}

function NumericField({
  value,
  onChange,
  onUnreadable,
  parse,
  format,
  advice,
  error,
  ...props
}: NumericProps & Notation) {
  const [typed, setTyped] = useState<string | null>(null);
  const number = Number.isNaN(value) ? null : value;

  // What was typed stays as typed, until the value is changed from outside.
  const formatted = number === null ? '' : format(number);
  const text = typed !== null && parse(typed) === number ? typed : formatted;
  const isUnreadable = (candidate: string) => candidate.trim() !== '' && parse(candidate) === null;

  function type(next: string) {
    setTyped(next);
    if (onUnreadable && isUnreadable(next)) onUnreadable();
    else onChange(parse(next));
  }

  return (
    <TextField
      selectTextOnFocus
      {...props}
      value={text}
      onChange={type}
      error={isUnreadable(text) ? advice : error}
    />
  );
}
