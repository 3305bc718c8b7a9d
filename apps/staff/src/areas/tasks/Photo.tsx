import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Image } from 'react-native';
import { Icon, Sheet, sizes, Stack, Touchable } from '@/ui';

const THUMBNAIL = { width: 120, height: 120, borderRadius: sizes.radius };

/** A thumbnail that opens large. Without `jpeg` it holds the place of one that has not arrived. */
export function Photo({ jpeg }: { jpeg: string | undefined }) {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  if (!jpeg) {
    return (
      <Stack align="center" justify="center" background="sunken" style={THUMBNAIL}>
        <Icon name="image" color="lineStrong" />
      </Stack>
    );
  }
  const picture = {
    source: { uri: `data:image/jpeg;base64,${jpeg}` },
    accessibilityLabel: t`Task photo`,
  };
  return (
    <>
      <Touchable
        role="button"
        aria-label={t`Open the photo`}
        style={THUMBNAIL}
        onPress={() => setIsOpen(true)}
      >
        <Image {...picture} style={THUMBNAIL} />
      </Touchable>
      <Sheet open={isOpen} title={t`Task photo`} scroll={false} onClose={() => setIsOpen(false)}>
        <Image {...picture} resizeMode="contain" style={{ flex: 1 }} />
      </Sheet>
    </>
  );
}
