import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '../theme/useLayout';
import { Divider, Row } from './Stack';
import { CollapsedContext } from './WhileInSight';

const SIDE_WIDTHS = { tablet: 340, desktop: 420 };

interface SplitViewProps {
  list: ReactNode;
  /** On a phone it takes the list's place while it is there. */
  detail?: ReactNode;
  /** Stands beside the list until something is chosen. */
  placeholder?: ReactNode;
  /** The side that keeps a fixed width. The other takes the rest. */
  narrow?: 'list' | 'detail';
}

export function SplitView({ list, detail, placeholder, narrow = 'list' }: SplitViewProps) {
  const layout = useLayout();
  const isPhone = layout === 'phone';
  const hidesList = isPhone && !!detail;
  const sizeOf = (side: typeof narrow) =>
    !isPhone && side === narrow ? { width: SIDE_WIDTHS[layout] } : { flex: 1 };

  // Both sides stay mounted as a tablet turns, so nothing typed is lost.
  return (
    <Row grow gap="none" align="stretch">
      <View style={[sizeOf('list'), hidesList && { display: 'none' }]}>
        <CollapsedContext value={hidesList}>{list}</CollapsedContext>
      </View>
      {!isPhone && <Divider vertical />}
      {(!isPhone || !!detail) && <View style={sizeOf('detail')}>{detail || placeholder}</View>}
    </Row>
  );
}
