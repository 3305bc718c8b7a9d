import type { ReactNode } from 'react';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../text/Text';
import { space } from '../theme/theme';
import { asText } from './asText';

interface KeyValueProps {
  label: string;
  value: ReactNode;
  bold?: boolean;
  /** Without padding, for a block of totals. Otherwise it is a row of a Section. */
  flush?: boolean;
}

export function KeyValue({ label, value, bold, flush }: KeyValueProps) {
  return (
    <Row gap="lg" style={!flush && { paddingHorizontal: space.lg, paddingVertical: space.md }}>
      <Text muted={!bold} bold={bold} style={{ maxWidth: '50%' }}>
        {label}
      </Text>
      <Stack grow gap="xs" align="flex-end">
        {asText(value, { bold, align: 'right', selectable: true })}
      </Stack>
    </Row>
  );
}
