import { useLingui } from '@lingui/react/macro';
import { useState, type ComponentProps } from 'react';
import { View } from 'react-native';
import { CameraScanner } from '@/device/scanner';
import { Chrome, IconButton, makeStyles, Row, sizes, space, Text } from '@/ui';

export function Viewfinder(props: Omit<ComponentProps<typeof CameraScanner>, 'torch'>) {
  const { t } = useLingui();
  const styles = useStyles();
  const [torch, setTorch] = useState(false);

  return (
    <Chrome style={styles.frame}>
      <View style={styles.picture}>
        <CameraScanner {...props} torch={torch} />
        <View style={styles.aim} />
      </View>
      <Row justify="space-between" style={styles.bar}>
        <Text variant="secondary" style={styles.hint}>{t`Hold the code inside the frame`}</Text>
        <IconButton
          icon="flashlight"
          color={torch ? 'accent' : 'text'}
          label={torch ? t`Turn the torch off` : t`Turn the torch on`}
          onPress={() => setTorch(!torch)}
        />
      </Row>
    </Chrome>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: sizes.radius },
  picture: { height: 220, alignItems: 'center', justifyContent: 'center' },
  aim: {
    width: '84%',
    height: '64%',
    borderWidth: 2,
    borderRadius: sizes.radius,
    borderColor: colors.accent,
  },
  bar: { paddingLeft: space.md },
  hint: { flexShrink: 1 },
}));
