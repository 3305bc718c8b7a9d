export { PendingKeys, RequestNotice } from './PendingRequest';
export { describeGoods, PickedList } from './PickedList';
export { PickingScreen } from './PickingScreen';
export { usePickedGoods, type PickedGoods, type PickingRules } from './usePickedGoods';
export { useShelf } from './useShelf';
