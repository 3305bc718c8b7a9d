import { useLingui } from '@lingui/react/macro';
import { MAX_TASK_PHOTO_LENGTH, Problem, TaskUpdate, type Task } from '@phone-retail/core';
import { pickPicture } from '@/device/printer';
import {
  Button,
  FieldError,
  FormSheet,
  IconButton,
  Row,
  useAction,
  useAppForm,
  useBinding,
} from '@/ui';
import { Photo } from './Photo';
import { useUpdateTask } from './queued';

interface UpdateSheetProps {
  task: Task;
  withProgress: boolean;
  onClose: () => void;
}

export function UpdateSheet({ task, withProgress, onClose }: UpdateSheetProps) {
  const { t } = useLingui();
  const update = useUpdateTask(task);
  const form = useAppForm({
    schema: TaskUpdate,
    defaultValues: { text: '', progress: null as number | null, photo: '' },
    async onSubmit({ text, progress, photo }) {
      if (!text && !photo && progress === undefined)
        throw new FieldError('text', t`Write something, or add a photo.`);
      await update({ text, progress, photo });
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t`Write an update`} submitLabel={t`Send`} onClose={onClose}>
      <form.AppField name="text">
        {(field) => <field.Text label={t`Comment`} multiline autoFocus />}
      </form.AppField>
      {withProgress && (
        <form.AppField name="progress">
          {(field) => (
            <field.Number label={t`Progress`} suffix="%" placeholder={String(task.progress)} />
          )}
        </form.AppField>
      )}
      <form.AppField name="photo">{() => <PhotoField />}</form.AppField>
    </FormSheet>
  );
}

function PhotoField() {
  const { t } = useLingui();
  const { value, onChange } = useBinding<string>();
  const { busy, run } = useAction();

  async function pick() {
    const photo = await pickPicture({ light: true });
    if (!photo) return;
    if (photo.length > MAX_TASK_PHOTO_LENGTH) throw new Problem('photo_too_large');
    onChange(photo);
  }
  if (!value)
    return <Button icon="image" label={t`Add a photo`} loading={busy} onPress={() => run(pick)} />;
  return (
    <Row>
      <Photo jpeg={value} />
      <IconButton icon="trash" label={t`Delete photo`} onPress={() => onChange('')} />
    </Row>
  );
}
