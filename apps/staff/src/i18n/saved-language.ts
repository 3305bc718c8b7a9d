import Storage from 'expo-sqlite/kv-store';

// Read synchronously, so that the first frame is already in the right language.
export const readSavedLanguage = () => Storage.getItemSync('language');

export const saveLanguage = (language: string) => Storage.setItemSync('language', language);
