import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useCollection } from '@/data';
import { Badge, Button, EmptyState, ListRow, Screen, Section } from '@/ui';

export function TemplatesScreen() {
  const { t } = useLingui();
  const templates = useCollection('printTemplates');
  const open = (id: string) => router.push(`/settings/templates/${id}`);

  return (
    <Screen
      title={t`Receipt templates`}
      footer={
        <Button
          variant="primary"
          icon="plus"
          label={t`Add a template`}
          onPress={() => open('new')}
        />
      }
    >
      {templates.length === 0 ? (
        <EmptyState
          icon="file-text"
          title={t`No templates yet`}
          message={t`Receipts print in a plain 58 mm layout until you add one.`}
        />
      ) : (
        <Section>
          {templates.map(({ id, name, widthMm, isDefault }) => (
            <ListRow
              key={id}
              icon="file-text"
              title={name}
              subtitle={`${widthMm} mm`}
              trailing={isDefault ? <Badge tone="success" label={t`Default`} /> : undefined}
              onPress={() => open(id)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
