import { guarded } from '@/areas/accounts';
import { ProductEditorScreen } from './ProductEditorScreen';
import { ProductsScreen } from './ProductsScreen';

export { NoProducts } from './NoProducts';
export { PriceScreen } from './PriceScreen';
export { ProductHeading } from './ProductHeading';
export { ProductLookup } from './ProductLookup';
export { ProductPicker } from './ProductPicker';
export { refuseScan, useCodeLookup } from './useCodeLookup';

export const ProductEditor = guarded('products.edit', ProductEditorScreen);
export const Products = guarded('products.edit', ProductsScreen);
