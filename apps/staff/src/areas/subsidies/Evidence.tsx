import { useLingui } from '@lingui/react/macro';
import {
  api,
  EvidenceKind,
  isAmendable,
  MINUTE,
  type SubsidyClaimDetail,
} from '@phone-retail/core';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Picture } from '@/areas/catalog';
import { command, useApi } from '@/data';
import { pickPicture, takePicture } from '@/device/printer';
import {
  Button,
  confirm,
  Icon,
  IconButton,
  Row,
  Section,
  Sheet,
  Stack,
  Text,
  Touchable,
  useAction,
} from '@/ui';
import { useEvidenceNames } from './names';

/** The scheme's checklist, and any photo that it no longer asks for. */
export function Evidence({ claim }: { claim: SubsidyClaimDetail }) {
  const { t } = useLingui();
  const kinds = EvidenceKind.options.filter(
    (kind) => claim.checklist.includes(kind) || claim.photos.some((photo) => photo.kind === kind),
  );
  if (kinds.length === 0) return null;
  return (
    <Section title={t`Evidence`}>
      {kinds.map((kind) => (
        <ChecklistItem key={kind} claim={claim} kind={kind} />
      ))}
    </Section>
  );
}

function ChecklistItem({ claim, kind }: { claim: SubsidyClaimDetail; kind: EvidenceKind }) {
  const { t } = useLingui();
  const { id: claimId, invoiceNumber } = claim;
  const name = useEvidenceNames()[kind];
  const { busy, run } = useAction();
  const [viewed, setViewed] = useState<string | null>(null);
  const photos = claim.photos.filter((photo) => photo.kind === kind);
  const isMissing = claim.missing.includes(kind);
  const isOpen = isAmendable(claim.status);

  const add = (choose: () => Promise<string | null>) =>
    run(async () => {
      const image = await choose();
      if (image)
        await command(api.addSubsidyPhoto, { claimId, kind, image }, { deadlineMs: MINUTE });
    });
  const remove = (photoId: string) =>
    run(async () => {
      if (!(await confirm({ title: t`Delete this photo?`, confirmLabel: t`Delete`, danger: true })))
        return;
      await command(api.removeSubsidyPhoto, { claimId, photoId });
      setViewed(null);
    });

  function standing() {
    if (busy) return t`Saving the photo`;
    if (kind === 'invoice' && invoiceNumber) return t`E-invoice ${invoiceNumber}`;
    if (!isMissing) return t`On file`;
    return kind === 'invoice' ? t`Issue it, or add a photo of it` : t`Photo missing`;
  }
  return (
    <Stack padding="md">
      <Row gap="md">
        <Icon
          name={isMissing ? 'circle-alert' : 'circle-check'}
          color={isMissing ? 'accentText' : 'success'}
        />
        <Stack grow gap="none">
          <Text>{name}</Text>
          <Text variant="secondary" muted>
            {standing()}
          </Text>
        </Stack>
        {isOpen && Platform.OS !== 'web' && (
          <IconButton
            icon="image"
            label={t`Choose a photo: ${name}`}
            disabled={busy}
            onPress={() => add(() => pickPicture({ light: true }))}
          />
        )}
        {isOpen && (
          <IconButton
            icon="camera"
            variant="secondary"
            label={t`Take a photo: ${name}`}
            disabled={busy}
            onPress={() => add(takePicture)}
          />
        )}
      </Row>
      {photos.length > 0 && (
        <Row wrap>
          {photos.map(({ id }) => (
            <Touchable key={id} role="button" aria-label={name} onPress={() => setViewed(id)}>
              <EvidencePhoto claimId={claimId} photoId={id} size="thumbnail" label={name} />
            </Touchable>
          ))}
        </Row>
      )}
      {viewed && (
        <Sheet
          open
          title={name}
          onClose={() => setViewed(null)}
          footer={
            isOpen && (
              <Button
                variant="danger"
                icon="trash"
                label={t`Delete photo`}
                onPress={() => remove(viewed)}
              />
            )
          }
        >
          <EvidencePhoto claimId={claimId} photoId={viewed} size="picture" label={name} />
        </Sheet>
      )}
    </Stack>
  );
}

interface EvidencePhotoProps {
  claimId: string;
  photoId: string;
  size: 'thumbnail' | 'picture';
  label: string;
}

function EvidencePhoto({ label, ...photo }: EvidencePhotoProps) {
  const jpeg = useApi(api.getSubsidyPhoto, photo).data?.jpeg;
  return <Picture jpeg={jpeg} size={photo.size} label={label} />;
}
