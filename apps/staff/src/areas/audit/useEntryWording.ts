import { useLingui } from '@lingui/react/macro';
import {
  api,
  type AuditDetail,
  type AuditEntry,
  type Permission,
  type Route,
} from '@phone-retail/core';
import { PERMISSION_NAMES } from '@/areas/accounts';
import { useNames } from '@/data';

/** The server words entries in Chinese. In English they go by the API's own summaries and names. */
export function useEntryWording() {
  const { t, i18n } = useLingui();
  const nameOf = useNames('colleagues');
  const isEnglish = i18n.locale === 'en';
  const routes = api as Partial<Record<string, Route>>;
  const permissionName = (name: string) =>
    name in PERMISSION_NAMES ? t(PERMISSION_NAMES[name as Permission]) : name;

  return {
    what: ({ action, title }: AuditEntry) => (isEnglish && routes[action]?.summary) || title,
    who: ({ userId }: AuditEntry) => (userId ? nameOf(userId) : t`Not signed in`),
    label: ({ name, label }: AuditDetail) => (isEnglish ? name : label),
    value: ({ name, text }: AuditDetail) =>
      name === 'permissions' ? text.split('、').map(permissionName).join('、') : text,
  };
}
