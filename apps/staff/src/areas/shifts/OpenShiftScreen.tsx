import { useLingui } from '@lingui/react/macro';
import { api, drawerOf, expectedOf, type OpenShift } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useApi, useCan, useDateTime, useWorkplace } from '@/data';
import { Button, Chrome, ListRow, Loaded, Money, Row, Screen, sizes, Text } from '@/ui';
import { CashMoveSheet, FloatSheet } from './DrawerSheets';
import { DrawerSection, TakingsSections } from './ShiftSections';

export function OpenShiftScreen() {
  const { t } = useLingui();
  const { store } = useWorkplace();
  const query = useApi(api.getOpenShift, { storeId: store.id }, { fresh: true });
  return (
    <Screen
      title={t`Shifts`}
      subtitle={store.name}
      footer={
        <Row>
          <Button
            size="large"
            label={t`Closed shifts`}
            onPress={() => router.push('/shifts/history')}
          />
          <Button
            grow
            variant="primary"
            size="large"
            label={t`Count and close`}
            onPress={() => router.push('/shifts/close')}
          />
        </Row>
      }
    >
      <Loaded query={query}>{(shift) => <OpenShiftDetail shift={shift} />}</Loaded>
    </Screen>
  );
}

function OpenShiftDetail({ shift }: { shift: OpenShift }) {
  const { t } = useLingui();
  const [sheet, setSheet] = useState<'float' | 'cash_in' | 'cash_out' | null>(null);
  const mayCorrect = useCan('sales.correct');
  const { isFloatStated } = drawerOf(shift);
  const close = () => setSheet(null);
  return (
    <>
      <Display shift={shift} />
      <Row>
        <Button grow icon="plus" label={t`Put cash in`} onPress={() => setSheet('cash_in')} />
        <Button grow icon="minus" label={t`Take cash out`} onPress={() => setSheet('cash_out')} />
      </Row>
      <DrawerSection shift={shift}>
        {(!isFloatStated || mayCorrect) && (
          <ListRow
            icon="wallet"
            title={isFloatStated ? t`Change the float` : t`Confirm the float`}
            onPress={() => setSheet('float')}
          />
        )}
      </DrawerSection>
      <TakingsSections shift={shift} />
      {sheet === 'float' && <FloatSheet shift={shift} onClose={close} />}
      {sheet && sheet !== 'float' && (
        <CashMoveSheet storeId={shift.storeId} kind={sheet} onClose={close} />
      )}
    </>
  );
}

function Display({ shift }: { shift: OpenShift }) {
  const { t } = useLingui();
  const dateTime = useDateTime();
  const { number } = shift;
  const since = shift.openedAt && dateTime(shift.openedAt).slice(5);
  const expected = expectedOf(shift, 'cash');
  return (
    <Chrome padding="lg" gap="none" style={{ borderRadius: sizes.radius }}>
      <Text variant="secondary" muted align="center">
        {expected === undefined ? t`Opening float` : t`Cash that should be in the drawer`}
      </Text>
      <Money
        variant="display"
        color="accent"
        align="center"
        fen={expected ?? drawerOf(shift).float}
        testID="drawer"
      />
      <Text variant="secondary" muted align="center">
        {since ? t`Shift ${number}, since ${since}` : t`The first shift: all sales so far`}
      </Text>
    </Chrome>
  );
}
