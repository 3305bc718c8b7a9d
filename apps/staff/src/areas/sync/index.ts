export { CacheAgeNotice, OfflineStartNotice } from './Notices';
export { QueueScreen } from './QueueScreen';
export { SyncBadge } from './SyncBadge';
