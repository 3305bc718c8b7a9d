import { useLingui } from '@lingui/react/macro';
import { LANGUAGES, setLanguage, useLanguage } from '@/i18n';
import { Segmented } from '@/ui';

export function LanguageChoice() {
  const { t } = useLingui();
  return (
    <Segmented
      label={t`Language`}
      options={LANGUAGES}
      value={useLanguage()}
      onChange={setLanguage}
    />
  );
}
