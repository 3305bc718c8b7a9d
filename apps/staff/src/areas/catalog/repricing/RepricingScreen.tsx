import { useLingui } from '@lingui/react/macro';
import { useMemo, useState } from 'react';
import { useCollection, useProductSearch } from '@/data';
import {
  Button,
  EmptyState,
  Pane,
  Screen,
  Section,
  Select,
  SplitView,
  TextField,
  toast,
  useLayout,
} from '@/ui';
import { Preview } from './Preview';
import { FIRST_DRAFT, RuleFields, ruleOf } from './RuleFields';

export function RepricingScreen() {
  const { t } = useLingui();
  const isPhone = useLayout() === 'phone';
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState('');
  const [brand, setBrand] = useState('');
  const [draft, setDraft] = useState(FIRST_DRAFT);
  const [isPreviewing, setPreviewing] = useState(false);

  const rule = useMemo(() => ruleOf(draft), [draft]);
  const matching = useProductSearch(query);
  const products = useMemo(
    () =>
      matching.filter(
        (each) => (!category || each.category === category) && (!brand || each.brand === brand),
      ),
    [matching, category, brand],
  );
  const count = products.length;
  const hint = t`Enter by how much, to see the new prices.`;

  return (
    <Screen
      title={t`Change prices`}
      scroll={false}
      back={isPhone && isPreviewing ? () => setPreviewing(false) : undefined}
    >
      <SplitView
        list={
          <Pane
            footer={
              isPhone && (
                <Button
                  variant="primary"
                  label={t`Preview`}
                  dimmed={!rule}
                  onPress={() => (rule ? setPreviewing(true) : toast.error(hint))}
                />
              )
            }
          >
            <Section padded title={t`Which products (${count})`}>
              <TextField label={t`Name or model`} value={query} onChange={setQuery} />
              <GroupChoice
                label={t`Category`}
                field="category"
                value={category}
                onChange={setCategory}
              />
              <GroupChoice label={t`Brand`} field="brand" value={brand} onChange={setBrand} />
            </Section>
            <RuleFields draft={draft} onChange={setDraft} />
          </Pane>
        }
        detail={rule && (isPreviewing || !isPhone) && <Preview products={products} rule={rule} />}
        placeholder={<EmptyState icon="tag" title={hint} />}
      />
    </Screen>
  );
}

interface GroupChoiceProps {
  label: string;
  field: 'category' | 'brand';
  value: string;
  onChange: (value: string) => void;
}

function GroupChoice({ field, ...select }: GroupChoiceProps) {
  const { t } = useLingui();
  const products = useCollection('products');
  const groups = useMemo(
    () => [...new Set(products.map((each) => each[field]))].filter(Boolean).sort(),
    [products, field],
  );
  const options = groups.map((group) => ({ value: group, label: group }));
  return <Select {...select} options={[{ value: '', label: t`All` }, ...options]} />;
}
