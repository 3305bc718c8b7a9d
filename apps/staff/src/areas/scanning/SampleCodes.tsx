import { useLingui } from '@lingui/react/macro';
import { ScrollView } from 'react-native';
import { Button, Row, Text } from '@/ui';

export interface SampleCode {
  label: string;
  /** A function, for codes that work only once. */
  code: string | (() => string);
}

interface SampleCodesProps {
  samples: readonly SampleCode[] | undefined;
  onScan: (code: string) => void;
}

/** Lets someone with no box and no scanner try the demo. */
export function SampleCodes({ samples, onScan }: SampleCodesProps) {
  const { t } = useLingui();
  if (!samples?.length) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
    >
      <Row>
        <Text variant="secondary" muted>{t`Try a sample`}</Text>
        {samples.map(({ label, code }, index) => (
          <Button
            key={index}
            label={label}
            onPress={() => onScan(typeof code === 'string' ? code : code())}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
