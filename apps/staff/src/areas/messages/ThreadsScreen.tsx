import { useLingui } from '@lingui/react/macro';
import { api, type Thread } from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useCustomerName } from '@/areas/customers';
import { ExportButton } from '@/areas/imports';
import { useApiPages, useDateTime } from '@/data';
import {
  CountBadge,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SplitView,
  Text,
  useLayout,
} from '@/ui';
import { Talk } from './Talk';

export function ThreadsScreen() {
  const { t } = useLingui();
  const isPhone = useLayout() === 'phone';
  const { customerId, storeId } = useLocalSearchParams<{ customerId?: string; storeId?: string }>();
  const pages = useApiPages(api.listThreads, {});
  const name = useCustomerName(customerId ?? null);
  const dateTime = useDateTime();
  const open = (thread?: Thread) =>
    router.setParams({ customerId: thread?.customerId, storeId: thread?.storeId });
  const fillsScreen = isPhone && customerId !== undefined;

  return (
    <Screen
      title={fillsScreen ? name : t`Messages`}
      scroll={false}
      back={fillsScreen ? () => open() : undefined}
      actions={
        customerId ? (
          <IconButton
            icon="user"
            label={t`Customer`}
            onPress={() => router.push(`/customers/${customerId}`)}
          />
        ) : (
          <ExportButton list="listThreads" input={{}} />
        )
      }
    >
      <SplitView
        list={
          <PagedList
            label={t`Messages`}
            pages={pages}
            selectedKey={pages.items.find((thread) => thread.customerId === customerId)?.id}
            row={({ customerName, lastText, lastAt, unread }) => ({
              title: customerName,
              subtitle: (
                <Text variant="secondary" muted numberOfLines={1}>
                  {lastText}
                </Text>
              ),
              trailing: (
                <>
                  <Text variant="label" muted>
                    {dateTime(lastAt).slice(5)}
                  </Text>
                  <CountBadge count={unread} />
                </>
              ),
            })}
            onPress={open}
            empty={
              <EmptyState
                icon="message-square"
                title={t`No messages`}
                message={t`What customers write in the mall or in WeChat appears here at once.`}
              />
            }
          />
        }
        detail={customerId && <Talk key={customerId} customerId={customerId} storeId={storeId} />}
        placeholder={
          pages.items.length > 0 && (
            <EmptyState icon="message-square" title={t`Choose a customer`} />
          )
        }
      />
    </Screen>
  );
}
