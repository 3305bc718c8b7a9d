import { I18nProvider } from '@lingui/react';
import { useEffect, type PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { i18n, useLanguage } from './language';

export function LanguageProvider({ children }: PropsWithChildren) {
  return (
    <I18nProvider i18n={i18n}>
      {Platform.OS === 'web' && <DocumentLanguage />}
      {children}
    </I18nProvider>
  );
}

function DocumentLanguage() {
  const language = useLanguage();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return null;
}
