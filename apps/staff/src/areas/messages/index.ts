import { guarded } from '@/areas/accounts';
import { ThreadsScreen } from './ThreadsScreen';

export { CustomerMessages } from './CustomerMessages';
export { QuickRepliesSheet } from './QuickRepliesSheet';

export const Messages = guarded('messages.reply', ThreadsScreen);
