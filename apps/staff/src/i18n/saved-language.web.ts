export const readSavedLanguage = () => localStorage.getItem('language');

export const saveLanguage = (language: string) => localStorage.setItem('language', language);
