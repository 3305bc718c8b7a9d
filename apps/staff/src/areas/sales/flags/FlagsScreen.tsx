import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import { useState } from 'react';
import { useApiPages, useDateTime } from '@/data';
import { EmptyState, Money, PagedList, Pane, Screen, Segmented, SplitView, useLayout } from '@/ui';
import { FLAG_WORDING } from './flag-wording';
import { FlagDetail } from './FlagDetail';

export function FlagsScreen() {
  const { t } = useLingui();
  const isPhone = useLayout() === 'phone';
  const dateTime = useDateTime();
  const [status, setStatus] = useState<'open' | 'settled'>('open');
  const [chosenId, setChosenId] = useState<string | null>(null);
  const pages = useApiPages(api.listFlags, { status });
  const chosen = pages.items.find(({ id }) => id === chosenId);
  const close = () => setChosenId(null);

  const filters = [
    { value: 'open' as const, label: t`Waiting` },
    { value: 'settled' as const, label: t`Settled` },
  ];
  return (
    <Screen title={t`Flagged sales`} scroll={false} back={isPhone && chosen ? close : undefined}>
      <SplitView
        list={
          <Pane
            scroll={false}
            header={
              <Segmented label={t`Status`} options={filters} value={status} onChange={setStatus} />
            }
          >
            <PagedList
              label={t`Flagged sales`}
              pages={pages}
              selectedKey={chosenId}
              row={(flag) => ({
                title: t(FLAG_WORDING[flag.kind].title),
                subtitle: `${dateTime(flag.at).slice(5)} · ${flag.orderNumber}`,
                trailing: <Money bold fen={flag.orderTotal} />,
              })}
              onPress={({ id }) => setChosenId(id)}
              empty={
                <EmptyState
                  icon="flag"
                  title={t`No flagged sales`}
                  message={t`An offline sale that the server would have refused appears here.`}
                />
              }
            />
          </Pane>
        }
        detail={chosen && <FlagDetail key={chosen.id} flag={chosen} onSettled={close} />}
        placeholder={pages.items.length > 0 && <EmptyState icon="flag" title={t`Choose a sale`} />}
      />
    </Screen>
  );
}
