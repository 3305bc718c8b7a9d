import type { PropsWithChildren } from 'react';
import { Row, Stack } from '../layout/Stack';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { makeStyles } from '../theme/styles';
import { sizes, space } from '../theme/theme';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers, where the place makes it plain. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  disabled?: boolean;
}

/** The label above a control, and the hint or error below it. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  noteId,
  children,
}: PropsWithChildren<FieldProps & { noteId?: string }>) {
  return (
    <Stack gap="xs">
      {!hideLabel && (
        <Text aria-hidden variant="secondary" bold>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Row id={noteId} role="alert" aria-live="polite" gap="xs">
          <Icon name="circle-alert" size={16} color="danger" />
          <Text variant="secondary" color="danger" style={{ flex: 1 }}>
            {error}
          </Text>
        </Row>
      ) : (
        !!hint && (
          <Text id={noteId} variant="secondary" muted>
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

export const useBoxStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.target,
    paddingLeft: space.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderRadius: sizes.radius,
    borderColor: colors.lineStrong,
  },
  focused: {
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -1,
    outlineColor: colors.accentText,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  disabled: { backgroundColor: colors.sunken, borderColor: colors.line },
  end: { marginRight: space.md },
}));
