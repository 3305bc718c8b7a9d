import { useLingui } from '@lingui/react/macro';
import { api, isWindowOpen, MESSAGE_LENGTH } from '@phone-retail/core';
import { useRef, useState } from 'react';
import { CampaignPicker } from '@/areas/coupons';
import { command, newId, till, useApi, useCan, useDateTime } from '@/data';
import { Button, Chips, IconButton, Row, Stack, Text, TextField, useAction } from '@/ui';

export function Composer({ customerId, storeId }: { customerId: string; storeId: string }) {
  const { t } = useLingui();
  const maySendCoupons = useCan('coupons.send');
  const replies = useApi(api.getQuickReplies, {}).data?.replies ?? [];
  const [text, setText] = useState('');
  const [isPicking, setPicking] = useState(false);
  const { busy, run } = useAction();
  // The same words sent again after a lost reply keep their id, and so arrive once.
  const unanswered = useRef({ content: '', id: '' });

  async function send(content: { text: string } | { campaignId: string }) {
    if (unanswered.current.content !== JSON.stringify(content))
      unanswered.current = { content: JSON.stringify(content), id: newId() };
    await command(api.sendMessage, { ...content, id: unanswered.current.id, customerId, storeId });
    unanswered.current = { content: '', id: '' };
    if ('text' in content) setText('');
  }
  const sendText = () => text.trim() && run(() => send({ text }));

  return (
    <>
      <WindowNotice customerId={customerId} />
      {replies.length > 0 && (
        <Chips
          label={t`Quick replies`}
          options={replies.map((value) => ({ value, label: value }))}
          value={text}
          onChange={setText}
        />
      )}
      <Row>
        {maySendCoupons && (
          <IconButton
            variant="secondary"
            icon="ticket"
            label={t`Send a coupon`}
            onPress={() => setPicking(true)}
          />
        )}
        <Stack grow>
          <TextField
            hideLabel
            label={t`Reply`}
            placeholder={t`Reply`}
            maxLength={MESSAGE_LENGTH}
            value={text}
            onChange={setText}
            onSubmitEditing={sendText}
          />
        </Stack>
        <Button
          variant="primary"
          label={t`Send the message`}
          dimmed={!text.trim()}
          loading={busy}
          onPress={sendText}
        />
      </Row>
      {isPicking && (
        <CampaignPicker
          onPick={({ id }) => run(() => send({ campaignId: id }))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function WindowNotice({ customerId }: { customerId: string }) {
  const { t } = useLingui();
  const dateTime = useDateTime();
  const window = useApi(api.getReplyWindow, { customerId }).data?.window;
  if (!window) return null;
  const { repliesLeft } = window;
  const until = window.until && dateTime(window.until).slice(5);
  return (
    <Text variant="secondary" muted>
      {isWindowOpen(window, till.now())
        ? t`WeChat takes ${repliesLeft} more replies until ${until}.`
        : t`WeChat takes no reply until they write again. They can read it in the mall.`}
    </Text>
  );
}
