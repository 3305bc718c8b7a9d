import { useLingui } from '@lingui/react/macro';
import { api, type Tag } from '@phone-retail/core';
import { useState } from 'react';
import { useApi, useCan, useNames, useWorkplace } from '@/data';
import { Badge, Button, EmptyState, ListRow, Loaded, Screen, Section } from '@/ui';
import { TAG_TONES } from './names';
import { TagSheet } from './TagSheet';

export function TagsScreen() {
  const { t } = useLingui();
  const query = useApi(api.listTags, {});
  const [editing, setEditing] = useState<Tag | 'new' | null>(null);
  return (
    <Screen
      title={t`Tags`}
      footer={
        <Button
          variant="primary"
          icon="plus"
          label={t`New tag`}
          onPress={() => setEditing('new')}
        />
      }
    >
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="tags"
              title={t`No tags yet`}
              message={t`Tag customers by hand, or by a rule such as a phone that is two years old.`}
            />
          ) : (
            <Section>
              {items.map((tag) => (
                <TagRow key={tag.id} tag={tag} onEdit={() => setEditing(tag)} />
              ))}
            </Section>
          )
        }
      </Loaded>
      {editing && (
        <TagSheet tag={editing === 'new' ? undefined : editing} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}

function TagRow({ tag, onEdit }: { tag: Tag; onEdit: () => void }) {
  const { t } = useLingui();
  const { userId } = useWorkplace();
  const mayEdit = useCan('customers.manage') || tag.createdBy === userId;
  const nameOf = useNames('colleagues');
  const count = useApi(api.countCustomers, { tagIds: [tag.id] }).data?.count ?? '…';
  return (
    <ListRow
      title={tag.name}
      subtitle={`${tag.rule ? t`By a rule` : t`By hand`} · ${nameOf(tag.createdBy)}`}
      trailing={<Badge tone={TAG_TONES[tag.color]} label={t`${count} people`} />}
      onPress={mayEdit ? onEdit : undefined}
    />
  );
}
