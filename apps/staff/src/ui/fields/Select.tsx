import { useLingui } from '@lingui/react/macro';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../controls/Button';
import type { Option } from '../controls/Choices';
import { CheckboxRow, RadioRow } from '../controls/Toggles';
import { Touchable } from '../controls/Touchable';
import { Sheet } from '../overlays/Sheet';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Field, useBoxStyles, type FieldProps } from './Field';

export interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  placeholder?: string;
}

export function Select<Value>({
  value,
  onChange,
  options,
  ...field
}: SelectProps<Value> & { value: Value | null; onChange: (value: Value) => void }) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.filter((option) => option.value === value);

  function choose(option: Option<Value>) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <Picker {...field} chosen={chosen} isOpen={isOpen} setIsOpen={setIsOpen}>
      <View role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            label={option.label}
            hint={option.hint}
            value={option.value === value}
            onChange={() => choose(option)}
          />
        ))}
      </View>
    </Picker>
  );
}

export function MultiSelect<Value>({
  value,
  onChange,
  options,
  ...field
}: SelectProps<Value> & { value: readonly Value[]; onChange: (values: Value[]) => void }) {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.filter((option) => value.includes(option.value));
  const toggle = (toggled: Value, isOn: boolean) =>
    onChange(isOn ? [...value, toggled] : value.filter((other) => other !== toggled));

  return (
    <Picker
      {...field}
      chosen={chosen}
      isOpen={isOpen}
      setIsOpen={setIsOpen}
      footer={<Button variant="primary" label={t`Done`} onPress={() => setIsOpen(false)} />}
    >
      {options.map((option) => (
        <CheckboxRow
          key={String(option.value)}
          label={option.label}
          hint={option.hint}
          value={value.includes(option.value)}
          onChange={(isOn) => toggle(option.value, isOn)}
        />
      ))}
    </Picker>
  );
}

interface PickerProps extends FieldProps, PropsWithChildren {
  chosen: Option<unknown>[];
  placeholder?: string;
  isOpen: boolean;
  setIsOpen: (isOpen: boolean) => void;
  footer?: ReactNode;
}

export function Picker({
  chosen,
  placeholder,
  isOpen,
  setIsOpen,
  footer,
  children,
  ...field
}: PickerProps) {
  const { t, i18n } = useLingui();
  const box = useBoxStyles();
  const summary = chosen.map((option) => option.label).join(i18n.locale === 'en' ? ', ' : '、');
  return (
    <Field {...field}>
      <Touchable
        role="combobox"
        aria-label={field.label}
        accessibilityValue={{ text: summary }}
        aria-expanded={isOpen}
        disabled={field.disabled}
        onPress={() => setIsOpen(true)}
        style={[box.box, !!field.error && box.invalid]}
      >
        <Text muted={!summary} numberOfLines={2} style={{ flex: 1 }}>
          {summary || (placeholder ?? t`Choose…`)}
        </Text>
        <View style={box.end}>
          <Icon name="chevron-down" color="textMuted" />
        </View>
      </Touchable>
      <Sheet
        open={isOpen}
        title={field.label}
        onClose={() => setIsOpen(false)}
        padded={false}
        footer={footer}
      >
        {children}
      </Sheet>
    </Field>
  );
}
