export { MainLayout as default } from '@/shell/MainLayout';

// Puts the tabs beneath a screen opened by a link, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };
