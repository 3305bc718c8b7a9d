import { useLingui } from '@lingui/react/macro';
import { api, can, PERMISSIONS, type Role } from '@phone-retail/core';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useApi } from '@/data';
import { Button, Icon, ListRow, Loaded, makeStyles, Screen, Section, space, Text } from '@/ui';
import { PERMISSION_NAMES } from './permission-names';
import { RoleSheet } from './RoleSheet';

export function RolesScreen() {
  const { t } = useLingui();
  const roles = useApi(api.listRoles, { limit: 200 });
  const [editing, setEditing] = useState<Role | 'new' | null>(null);
  const limitOf = ({ maxDiscountPct }: Role) => t`Discounts up to ${maxDiscountPct}%`;

  return (
    <Screen
      title={t`Roles and permissions`}
      footer={
        <Button
          variant="primary"
          icon="plus"
          label={t`Add a role`}
          onPress={() => setEditing('new')}
        />
      }
    >
      <Loaded query={roles}>
        {({ items }) => (
          <>
            <Section hint={t`The owner always has every permission.`}>
              {items.map((role) => (
                <ListRow
                  key={role.id}
                  icon="shield-check"
                  title={role.name}
                  subtitle={limitOf(role)}
                  onPress={role.key === 'owner' ? undefined : () => setEditing(role)}
                />
              ))}
            </Section>
            <Section title={t`Who may do what`}>
              <PermissionMatrix roles={items} />
            </Section>
          </>
        )}
      </Loaded>
      {editing && (
        <RoleSheet
          role={editing === 'new' ? undefined : editing}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}

function PermissionMatrix({ roles }: { roles: readonly Role[] }) {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.fill}>
      <View role="table" aria-label={t`Who may do what`} style={styles.fill}>
        <View role="row" style={styles.row}>
          <Text role="columnheader" variant="label" muted style={styles.name}>{t`Permission`}</Text>
          {roles.map(({ id, name }) => (
            <Text
              key={id}
              role="columnheader"
              variant="label"
              muted
              align="center"
              style={styles.cell}
            >
              {name}
            </Text>
          ))}
        </View>
        {PERMISSIONS.map((permission) => (
          <View key={permission} role="row" style={styles.row}>
            <Text role="rowheader" variant="secondary" style={styles.name}>
              {t(PERMISSION_NAMES[permission])}
            </Text>
            {roles.map((role) => (
              <View
                key={role.id}
                role="cell"
                aria-label={can(role, permission) ? t`Yes` : t`No`}
                style={styles.cell}
              >
                {can(role, permission) ? (
                  <Icon name="check" color="success" />
                ) : (
                  <Icon name="minus" color="lineStrong" />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 40,
    paddingLeft: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  name: { flexGrow: 1, width: 140 },
  cell: { width: 56, alignItems: 'center' },
}));
