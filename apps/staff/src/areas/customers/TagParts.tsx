import { useLingui } from '@lingui/react/macro';
import { api, type Audience, type Tag, type TagRule } from '@phone-retail/core';
import { useApi } from '@/data';
import { asOptions, Badge, MultiSelect, Row, Segmented, Text } from '@/ui';
import { TAG_TONES } from './names';

const NO_TAGS: Tag[] = [];

export const useTags = (): Tag[] => useApi(api.listTags, {}).data?.items ?? NO_TAGS;

export function TagBadges({ tagIds }: { tagIds: readonly string[] }) {
  const tags = useTags().filter(({ id }) => tagIds.includes(id));
  return (
    <Row wrap gap="xs">
      {tags.map(({ id, name, color }) => (
        <Badge key={id} label={name} tone={TAG_TONES[color]} />
      ))}
    </Row>
  );
}

interface AudienceFieldProps {
  value: Audience;
  onChange: (audience: Audience) => void;
  hideLabel?: boolean;
}

export function AudienceField({ value, onChange, hideLabel }: AudienceFieldProps) {
  const { t } = useLingui();
  const tags = useTags();
  const matches = [
    { value: 'any' as const, label: t`Any of these tags` },
    { value: 'all' as const, label: t`All of these tags` },
  ];
  return (
    <>
      <MultiSelect
        label={t`Tags`}
        hideLabel={hideLabel}
        placeholder={t`Choose tags`}
        options={asOptions(tags)}
        value={value.tagIds}
        onChange={(tagIds) => onChange({ ...value, tagIds })}
      />
      {value.tagIds.length > 1 && (
        <Segmented
          label={t`Tags`}
          options={matches}
          value={value.match}
          onChange={(match) => onChange({ ...value, match })}
        />
      )}
    </>
  );
}

export function HeadCount({ of }: { of: Partial<Audience> & { rule?: TagRule } }) {
  const { t } = useLingui();
  const count = useApi(api.countCustomers, of).data?.count;
  return (
    <Text bold testID="head-count">
      {count === undefined ? t`Counting…` : t`${count} customers match`}
    </Text>
  );
}
