import { api } from '@phone-retail/core';
import { Image } from 'react-native';
import { useApi } from '@/data';
import { Icon, sizes, Stack } from '@/ui';

const SHAPES = {
  thumbnail: { width: 72, height: 72 },
  picture: { width: '100%', aspectRatio: 1 },
} as const;

interface PhotoProps {
  photoId: string;
  size: keyof typeof SHAPES;
  label: string;
}

/** Fetched with the user's token, since a photo has no address that others could open. */
export function Photo({ photoId, size, label }: PhotoProps) {
  const jpeg = useApi(api.getProductPhoto, { photoId, size }).data?.jpeg;
  return <Picture jpeg={jpeg} size={size} label={label} />;
}

/** A JPEG in base64, or its place while it loads. */
export function Picture({
  jpeg,
  size,
  label,
}: Omit<PhotoProps, 'photoId'> & { jpeg: string | undefined }) {
  const shape = { ...SHAPES[size], borderRadius: sizes.radius };
  if (!jpeg) {
    return (
      <Stack align="center" justify="center" background="sunken" style={shape}>
        <Icon name="image" color="lineStrong" />
      </Stack>
    );
  }
  return (
    <Image
      accessibilityLabel={label}
      source={{ uri: `data:image/jpeg;base64,${jpeg}` }}
      resizeMode={size === 'thumbnail' ? 'cover' : 'contain'}
      style={shape}
    />
  );
}
