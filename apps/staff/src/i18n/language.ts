import { i18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { useLingui } from '@lingui/react';
import { messages } from './compiled/zh-CN';
import { readSavedLanguage, saveLanguage } from './saved-language';

export type Language = 'zh-CN' | 'en';

/** Each is named in itself, so that anyone can find their own. */
export const LANGUAGES: readonly { value: Language; label: string }[] = [
  { value: 'zh-CN', label: '中文' },
  { value: 'en', label: 'English' },
];

const toLanguage = (code: string | null): Language => (code === 'en' ? 'en' : 'zh-CN');

// English has no catalogue: the source strings are compiled as they are shown.
i18n.setMessagesCompiler(compileMessage);
i18n.load({ 'zh-CN': messages, en: {} });
i18n.activate(toLanguage(readSavedLanguage()));

export function setLanguage(language: Language) {
  saveLanguage(language);
  i18n.activate(language);
}

export const useLanguage = (): Language => toLanguage(useLingui().i18n.locale);

export { i18n };
