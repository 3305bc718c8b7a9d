import { useLingui } from '@lingui/react/macro';
import { api, CATALOG_LIMITS, Problem, type Product } from '@phone-retail/core';
import { command } from '@/data';
import { pickPicture } from '@/device/printer';
import { Button, confirm, IconButton, Row, Section, Stack, useAction } from '@/ui';
import { Photo } from './Photo';

const BYTES_PER_BASE64_CHARACTER = 3 / 4;

export function PhotoEditor({ product: { id: productId, name, photoIds } }: { product: Product }) {
  const { t } = useLingui();
  const { busy, run } = useAction();

  async function add() {
    const image = await pickPicture();
    if (image === null) return;
    // Said at once, rather than after a long upload.
    if (image.length * BYTES_PER_BASE64_CHARACTER > CATALOG_LIMITS.photoBytes) {
      throw new Problem('photo_too_large');
    }
    await command(api.addProductPhoto, { productId, image });
  }

  async function remove(photoId: string) {
    if (await confirm({ title: t`Delete this photo?`, confirmLabel: t`Delete`, danger: true })) {
      await command(api.removeProductPhoto, { productId, photoId });
    }
  }

  return (
    <Section padded title={t`Photos`} hint={t`Photos are saved at once. The first is the cover.`}>
      {photoIds.length > 0 && (
        <Row wrap gap="md">
          {photoIds.map((photoId) => (
            <Stack key={photoId} gap="none" align="center">
              <Photo photoId={photoId} size="thumbnail" label={name} />
              <IconButton
                icon="trash"
                label={t`Delete photo`}
                onPress={() => run(() => remove(photoId))}
              />
            </Stack>
          ))}
        </Row>
      )}
      {photoIds.length < CATALOG_LIMITS.photos && (
        <Button icon="image" label={t`Add a photo`} loading={busy} onPress={() => run(add)} />
      )}
    </Section>
  );
}
