import { guarded } from '@/areas/accounts';
import { SearchScreen } from './SearchScreen';

export const Search = guarded('stock.view', SearchScreen);
