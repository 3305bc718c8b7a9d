import { formatMoney } from '@phone-retail/core';
import { useSelector } from '@tanstack/react-form';
import { SwitchRow, type ToggleProps } from '../controls/Toggles';
import { DayField } from '../fields/DayField';
import type { FieldProps } from '../fields/Field';
import { MoneyField, NumberField, type NumericProps } from '../fields/NumberField';
import { MultiSelect, Select, type SelectProps } from '../fields/Select';
import { TextField, type TextFieldProps } from '../fields/TextField';
import { useFieldContext } from './context';
import { submitForm } from './submitForm';
import { wordProblem, type Problem } from './validate';

type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'error'>;

/** Off by default, since a scanner gun ends every code with Enter. */
interface Typed {
  submitOnEnter?: boolean;
}

/** The value, change handler and error of the surrounding field, for binding a control to it. */
export function useBinding<Value>(formatLimit?: (limit: number) => string) {
  const field = useFieldContext<Value>();
  const value = useSelector(field.store, (state) => state.value);
  const problem = useSelector(field.store, (state) => state.meta.errors[0] as Problem | undefined);
  const error = problem && wordProblem(problem, formatLimit);
  return { value, error, onChange: (next: Value) => field.handleChange(next) };
}

function useEnter(submitOnEnter?: boolean) {
  const { form } = useFieldContext();
  if (!submitOnEnter) return {};
  return {
    enterKeyHint: 'go' as const,
    onSubmitEditing: () => submitForm(form),
  };
}

function useNumericBinding(formatLimit?: (limit: number) => string) {
  const binding = useBinding<number | null | undefined>(formatLimit);
  // No schema takes NaN, so a mistyped optional number is refused rather than saved as blank.
  return { ...binding, value: binding.value ?? null, onUnreadable: () => binding.onChange(NaN) };
}

function BoundText({ submitOnEnter, ...props }: Unbound<TextFieldProps> & Typed) {
  const binding = useBinding<string | null | undefined>();
  return (
    <TextField {...useEnter(submitOnEnter)} {...props} {...binding} value={binding.value ?? ''} />
  );
}

function BoundMoney({ submitOnEnter, ...props }: Unbound<NumericProps> & Typed) {
  return <MoneyField {...useEnter(submitOnEnter)} {...props} {...useNumericBinding(formatMoney)} />;
}

function BoundNumber({
  submitOnEnter,
  ...props
}: Unbound<NumericProps> & Typed & { decimals?: number }) {
  return <NumberField {...useEnter(submitOnEnter)} {...props} {...useNumericBinding()} />;
}

function BoundDay(props: Unbound<FieldProps>) {
  return <DayField {...props} {...useBinding<string>()} />;
}

function BoundSwitch(props: Unbound<ToggleProps>) {
  const { value, onChange } = useBinding<boolean>();
  return <SwitchRow flush {...props} value={value} onChange={onChange} />;
}

function BoundSelect<Value>(props: Unbound<SelectProps<Value>>) {
  return <Select {...props} {...useBinding<Value>()} />;
}

function BoundMultiSelect<Value>(props: Unbound<SelectProps<Value>>) {
  return <MultiSelect {...props} {...useBinding<Value[]>()} />;
}

export const boundFields = {
  Text: BoundText,
  Money: BoundMoney,
  Number: BoundNumber,
  Day: BoundDay,
  Switch: BoundSwitch,
  Select: BoundSelect,
  MultiSelect: BoundMultiSelect,
};
