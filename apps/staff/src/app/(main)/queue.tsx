export { QueueScreen as default } from '@/areas/sync';
