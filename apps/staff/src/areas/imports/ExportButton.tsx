import { useLingui } from '@lingui/react/macro';
import type { Api, ExportedList, InputOf } from '@phone-retail/core';
import { useCan } from '@/data';
import { IconButton, toast, useAction } from '@/ui';
import { saveList } from './files';

interface ExportButtonProps<List extends ExportedList> {
  list: List;
  /** What the screen asks the list for, so that the file holds what the screen shows. */
  input: InputOf<Api[List]>;
}

/** For a list screen's title bar. It shows only to those who may export. */
export function ExportButton<List extends ExportedList>({ list, input }: ExportButtonProps<List>) {
  const { t } = useLingui();
  const { busy, run } = useAction();
  if (!useCan('data.export')) return null;

  const exportList = () => saveList(list, input).then(() => toast.success(t`Exported`));
  return (
    <IconButton
      icon="download"
      label={t`Export to Excel`}
      disabled={busy}
      onPress={() => run(exportList)}
    />
  );
}
