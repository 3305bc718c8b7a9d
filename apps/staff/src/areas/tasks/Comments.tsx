import { useLingui } from '@lingui/react/macro';
import { api, type ProblemCode, type TaskComment } from '@phone-retail/core';
import { describeError, describeProblem, useApi, useDateTime, useNames } from '@/data';
import { Badge, ListRow, Row, Section, Stack, Text } from '@/ui';
import { Photo } from './Photo';
import { useQueuedUpdates } from './queued';

/** One that is still in the device's queue has its photo at hand. */
interface Shown extends TaskComment {
  queued?: { photo: string | undefined; isUnsent: boolean; refusal: ProblemCode | undefined };
}

/** Newest first, with what this device has yet to send. */
export function Comments({ taskId }: { taskId: string }) {
  const { t } = useLingui();
  const { data, error } = useApi(api.getTask, { taskId });
  const known = data?.comments ?? [];
  const queued = useQueuedUpdates()
    .filter(
      ({ payload }) => payload.taskId === taskId && !known.some(({ id }) => id === payload.id),
    )
    .map(
      ({
        payload: { id, authorId, text = '', progress = null, photo, deviceTime },
        deliveredAt,
        refusal,
      }): Shown => ({
        id,
        authorId,
        text,
        progress,
        hasPhoto: !!photo,
        at: deviceTime,
        queued: { photo, refusal, isUnsent: deliveredAt === undefined },
      }),
    );
  const comments = [...known, ...queued].reverse();

  return (
    <Section title={t`Updates`}>
      {comments.map((comment) => (
        <Comment key={comment.id} comment={comment} />
      ))}
      {!data && (
        <ListRow
          title={error ? t`Earlier updates cannot be shown now` : t`Loading…`}
          subtitle={error ? describeError(error) : undefined}
        />
      )}
      {data && comments.length === 0 && <ListRow title={t`No updates yet`} />}
    </Section>
  );
}

function Comment({
  comment: { id, authorId, text, progress, hasPhoto, at, queued },
}: {
  comment: Shown;
}) {
  const { t } = useLingui();
  const nameOf = useNames('colleagues');
  const dateTime = useDateTime();
  const stored = useApi(api.getTaskPhoto, hasPhoto && !queued ? { commentId: id } : null).data;
  return (
    <Stack padding="lg" gap="sm">
      <Row wrap>
        <Text bold>{nameOf(authorId)}</Text>
        <Text variant="secondary" muted>
          {dateTime(at).slice(5)}
        </Text>
        {progress !== null && <Badge label={t`Progress ${progress}%`} />}
        {queued?.isUnsent && <Badge tone="warning" label={t`Not synced`} />}
      </Row>
      {!!text && <Text selectable>{text}</Text>}
      {hasPhoto && <Photo jpeg={queued?.photo ?? stored?.jpeg} />}
      {queued?.refusal && (
        <Text variant="secondary" color="danger">
          {describeProblem(queued.refusal)}
        </Text>
      )}
    </Stack>
  );
}
