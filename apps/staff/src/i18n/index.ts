export { LANGUAGES, i18n, setLanguage, useLanguage, type Language } from './language';
export { LanguageProvider } from './LanguageProvider';
