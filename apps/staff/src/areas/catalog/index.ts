import { guarded } from '@/areas/accounts';
import { ProductEditorScreen } from './ProductEditorScreen';
import { ProductsScreen } from './ProductsScreen';
import { RepricingScreen } from './repricing/RepricingScreen';
import { UnusedProductsScreen } from './UnusedProductsScreen';
import { VariantsScreen } from './VariantsScreen';

export { NoProducts } from './NoProducts';
export { OtherVariants } from './OtherVariants';
export { Picture } from './photos/Photo';
export { PriceHistoryScreen } from './PriceHistoryScreen';
export { PriceScreen } from './PriceScreen';
export { ProductHeading } from './ProductHeading';
export { ProductLookup, type OtherMatch } from './ProductLookup';
export { ProductPicker } from './ProductPicker';
export { TickList } from './TickList';
export { useTicks } from './useTicks';
export { refuseScan, useCodeLookup } from './useCodeLookup';

export const ProductEditor = guarded('products.edit', ProductEditorScreen);
export const Products = guarded('products.edit', ProductsScreen);
export const Repricing = guarded('products.edit', RepricingScreen);
export const UnusedProducts = guarded('products.edit', UnusedProductsScreen);
export const Variants = guarded('products.edit', VariantsScreen);
