export { Messages as default } from '@/areas/messages';
