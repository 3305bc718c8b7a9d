import { useLingui } from '@lingui/react/macro';
import type { Import } from '@phone-retail/core';
import { Badge } from '@/ui';

export function ImportBadge({ status }: Pick<Import, 'status'>) {
  const { t } = useLingui();
  const looks = {
    draft: { label: t`Not imported yet`, tone: 'warning' },
    running: { label: t`Importing`, tone: 'warning' },
    done: { label: t`Import finished`, tone: 'success' },
    reversed: { label: t`Import reversed`, tone: 'neutral' },
  } as const;
  return <Badge {...looks[status]} />;
}
