import { useLingui } from '@lingui/react/macro';
import { api, MAX_TRADE_IN_PHOTOS, MINUTE, type TradeIn } from '@phone-retail/core';
import { useState } from 'react';
import { Picture } from '@/areas/catalog';
import { command, useApi, useCan } from '@/data';
import { takePicture } from '@/device/printer';
import { Button, Row, Section, Sheet, Touchable, useAction } from '@/ui';

export function Photos({ tradeIn: { id: tradeInId, photoIds } }: { tradeIn: TradeIn }) {
  const { t } = useLingui();
  const [viewed, setViewed] = useState<string | null>(null);
  const { busy, run } = useAction();
  const mayAdd = useCan('sales.sell') && photoIds.length < MAX_TRADE_IN_PHOTOS;

  async function add() {
    const image = await takePicture();
    if (image) await command(api.addTradeInPhoto, { tradeInId, image }, { deadlineMs: MINUTE });
  }
  return (
    <Section padded title={t`Photos`}>
      {photoIds.length > 0 && (
        <Row wrap>
          {photoIds.map((photoId) => (
            <Touchable
              key={photoId}
              role="button"
              aria-label={t`Used phone`}
              onPress={() => setViewed(photoId)}
            >
              <Photo tradeInId={tradeInId} photoId={photoId} size="thumbnail" />
            </Touchable>
          ))}
        </Row>
      )}
      {mayAdd && (
        <Button
          icon="camera"
          label={t`Photograph its state`}
          loading={busy}
          onPress={() => run(add)}
        />
      )}
      {viewed && (
        <Sheet open title={t`Used phone`} onClose={() => setViewed(null)}>
          <Photo tradeInId={tradeInId} photoId={viewed} size="picture" />
        </Sheet>
      )}
    </Section>
  );
}

function Photo(photo: { tradeInId: string; photoId: string; size: 'thumbnail' | 'picture' }) {
  const { t } = useLingui();
  return (
    <Picture
      jpeg={useApi(api.getTradeInPhoto, photo).data?.jpeg}
      size={photo.size}
      label={t`Used phone`}
    />
  );
}
