import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import { router } from 'expo-router';
import { command } from '@/data';
import { CheckboxRow, ListRow, Sheet, useAction } from '@/ui';
import { useTags } from './TagParts';

interface TaggingSheetProps {
  customers: readonly { id: string; tagIds: readonly string[] }[];
  onClose: () => void;
}

/** Gives or takes hand tags, for one customer or many. Each tap is saved at once. */
export function TaggingSheet({ customers, onClose }: TaggingSheetProps) {
  const { t } = useLingui();
  const tags = useTags().filter(({ rule }) => !rule);
  const { run } = useAction();
  const customerIds = customers.map(({ id }) => id);
  function manageTags() {
    onClose();
    router.push('/tags');
  }
  return (
    <Sheet open title={t`Give tags`} padded={false} onClose={onClose}>
      {tags.map(({ id: tagId, name }) => (
        <CheckboxRow
          key={tagId}
          label={name}
          value={customers.every(({ tagIds }) => tagIds.includes(tagId))}
          onChange={(isOn) =>
            run(() => command(api.assignTag, { tagId, customerIds, remove: !isOn }))
          }
        />
      ))}
      <ListRow icon="tags" title={t`Manage tags`} onPress={manageTags} />
    </Sheet>
  );
}
