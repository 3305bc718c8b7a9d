import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text/Text';
import { makeStyles } from '../theme/styles';
import { sizes, space } from '../theme/theme';
import { Divider, Row, Stack } from './Stack';

interface SectionProps extends PropsWithChildren {
  title?: string;
  action?: ReactNode;
  hint?: string;
  /** For fields and free content. Without it the children are rows, divided by hairlines. */
  padded?: boolean;
}

export function Section({ title, action, hint, padded, children }: SectionProps) {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      {!!(title || action) && (
        <Row>
          <Stack grow>
            {!!title && (
              <Text variant="secondary" bold muted headingLevel={2}>
                {title}
              </Text>
            )}
          </Stack>
          {action}
        </Row>
      )}
      <View style={[styles.panel, padded && styles.padded]}>
        {padded ? children : divided(children)}
      </View>
      {!!hint && (
        <Text variant="secondary" muted>
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const divided = (rows: ReactNode) =>
  Children.toArray(rows).map((row, index) => (
    <Fragment key={isValidElement(row) ? row.key : index}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));

const useStyles = makeStyles((colors) => ({
  panel: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: sizes.radius,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.lg },
}));
