import { useLingui } from '@lingui/react/macro';
import { api, type Message } from '@phone-retail/core';
import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { command, useApiPages, useDateTime, useNames, useWorkplace } from '@/data';
import {
  Badge,
  Button,
  EmptyState,
  Failure,
  Pane,
  Row,
  sizes,
  space,
  Stack,
  Text,
  useIsScreenFocused,
} from '@/ui';
import { Composer } from './Composer';

/** `storeId` is the store that was written to. Without it, this store speaks. */
export function Talk({ customerId, storeId }: { customerId: string; storeId: string | undefined }) {
  const { t } = useLingui();
  const workplace = useWorkplace();
  const pages = useApiPages(api.listMessages, { customerId });
  const scroller = useRef<ScrollView>(null);
  const isInView = useIsScreenFocused();
  const lastId = pages.items[0]?.id;
  const lastHeardId = pages.items.find(({ direction }) => direction === 'in')?.id;

  useEffect(() => scroller.current?.scrollToEnd({ animated: false }), [lastId]);
  useEffect(() => {
    // If this is lost, the thread only stays marked as unread.
    if (lastHeardId && isInView) command(api.markThreadRead, { customerId }).catch(() => undefined);
  }, [customerId, lastHeardId, isInView]);

  return (
    <Pane
      scroll={false}
      footer={<Composer customerId={customerId} storeId={storeId ?? workplace.storeId} />}
    >
      <ScrollView
        ref={scroller}
        focusable
        contentContainerStyle={{ padding: space.lg, gap: space.md, flexGrow: 1 }}
      >
        {Boolean(pages.error) && <Failure error={pages.error} onRetry={pages.retry} />}
        {pages.hasMore && <Button label={t`Show more`} onPress={pages.loadMore} />}
        {!lastId && !pages.loading && <EmptyState icon="message-square" title={t`No messages`} />}
        {[...pages.items].reverse().map((message) => (
          <Bubble key={message.id} message={message} />
        ))}
      </ScrollView>
    </Pane>
  );
}

function Bubble({ message: { direction, text, authorId, delivery, at } }: { message: Message }) {
  const { t } = useLingui();
  const nameOf = useNames('colleagues');
  const time = useDateTime()(at).slice(5);
  const isOurs = direction === 'out';
  const badges = {
    sending: { tone: 'neutral', label: t`Sending to WeChat` },
    delivered: { tone: 'success', label: t`Delivered in WeChat` },
    undelivered: { tone: 'danger', label: t`Not delivered in WeChat` },
    unconfirmed: { tone: 'warning', label: t`WeChat has not confirmed it` },
  } as const;
  return (
    <Stack gap="xs" align={isOurs ? 'flex-end' : 'flex-start'}>
      <Stack
        padding="md"
        background={isOurs ? 'accentSoft' : 'surface'}
        style={{ maxWidth: '85%', borderRadius: sizes.radius }}
      >
        <Text selectable>{text}</Text>
      </Stack>
      <Row gap="sm">
        {delivery && <Badge {...badges[delivery]} />}
        <Text variant="label" muted>
          {isOurs ? `${nameOf(authorId)} · ${time}` : time}
        </Text>
      </Row>
    </Stack>
  );
}
