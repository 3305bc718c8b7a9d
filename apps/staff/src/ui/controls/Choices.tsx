import { ScrollView, View } from 'react-native';
import { Text } from '../text/Text';
import { makeStyles } from '../theme/styles';
import { sizes, space } from '../theme/theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
}

export const asOptions = (records: readonly { id: string; name: string }[]): Option<string>[] =>
  records.map(({ id, name }) => ({ value: id, label: name }));

interface ChoicesProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of two to four choices, side by side. */
export function Segmented<Value>({ label, ...choices }: ChoicesProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <Choices {...choices} style={styles.segment} />
    </View>
  );
}

/** One of many filters, in a line that scrolls sideways. */
export function Chips<Value>({ label, ...choices }: ChoicesProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
    >
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        <Choices {...choices} style={styles.chip} />
      </View>
    </ScrollView>
  );
}

function Choices<Value>({
  options,
  value,
  onChange,
  style,
}: Omit<ChoicesProps<Value>, 'label'> & Pick<TouchableProps, 'style'>) {
  const styles = useStyles();
  return options.map((option) => {
    const isChosen = option.value === value;
    return (
      <Touchable
        key={String(option.value)}
        role="radio"
        aria-checked={isChosen}
        highlighted={isChosen}
        onPress={() => onChange(option.value)}
        style={[styles.choice, style, isChosen && styles.chosen]}
      >
        <Text
          variant="secondary"
          align="center"
          bold={isChosen}
          color={isChosen ? 'accentText' : 'text'}
        >
          {option.label}
        </Text>
      </Touchable>
    );
  });
}

const useStyles = makeStyles((colors) => ({
  choice: {
    minHeight: sizes.target,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: sizes.radius,
  },
  chosen: { borderColor: colors.accentText },
  track: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: sizes.radius,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    margin: -1,
    paddingHorizontal: space.md,
    borderColor: 'transparent',
  },
  line: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: 'row', gap: space.sm },
  chip: { paddingHorizontal: space.lg, backgroundColor: colors.surface, borderColor: colors.line },
}));
