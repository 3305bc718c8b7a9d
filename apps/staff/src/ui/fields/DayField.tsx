import { useLingui } from '@lingui/react/macro';
import { addDays } from '@phone-retail/core';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../text/Text';
import { makeStyles } from '../theme/styles';
import { sizes } from '../theme/theme';
import type { FieldProps } from './Field';
import { Picker } from './Select';

interface DayChoice {
  /** "2027-01-06". */
  value: string;
  onChange: (day: string) => void;
}

const firstOf = (day: string) => `${day.slice(0, 7)}-01`;

/** A business day, chosen from a calendar. It knows no time zone. */
export function DayField({ value, onChange, ...field }: FieldProps & DayChoice) {
  const [isOpen, setIsOpen] = useState(false);
  function choose(day: string) {
    setIsOpen(false);
    onChange(day);
  }
  return (
    <Picker {...field} chosen={[{ value, label: value }]} isOpen={isOpen} setIsOpen={setIsOpen}>
      <Calendar value={value} onChange={choose} />
    </Picker>
  );
}

function Calendar({ value, onChange }: DayChoice) {
  const { t } = useLingui();
  const styles = useStyles();
  const [first, setFirst] = useState(firstOf(value));
  const monday = addDays(first, -((new Date(first).getUTCDay() + 6) % 7));
  const days = Array.from({ length: 42 }, (_, index) => addDays(monday, index));

  return (
    <Stack padding="sm" gap="none">
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label={t`Month before`}
          onPress={() => setFirst(firstOf(addDays(first, -1)))}
        />
        <Text variant="heading">{first.slice(0, 7)}</Text>
        <IconButton
          icon="chevron-right"
          label={t`Month after`}
          onPress={() => setFirst(firstOf(addDays(first, 31)))}
        />
      </Row>
      <View style={styles.grid}>
        {t`Mo Tu We Th Fr Sa Su`.split(' ').map((weekday) => (
          <View key={weekday} style={styles.cell}>
            <Text variant="label" muted>
              {weekday}
            </Text>
          </View>
        ))}
        {days.map((day) => (
          <Touchable
            key={day}
            role="button"
            aria-label={day}
            highlighted={day === value}
            style={styles.cell}
            onPress={() => onChange(day)}
          >
            <Text bold={day === value} muted={firstOf(day) !== first}>
              {Number(day.slice(8))}
            </Text>
          </Touchable>
        ))}
      </View>
    </Stack>
  );
}

const useStyles = makeStyles(() => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', height: sizes.target, alignItems: 'center', justifyContent: 'center' },
}));
