export { Button, type ButtonProps } from './controls/Button';
export { asOptions, Chips, Segmented, type Option } from './controls/Choices';
export { IconButton } from './controls/IconButton';
export { Keypad, PinDots } from './controls/Keypad';
export { Stepper } from './controls/Stepper';
export { Tile, TileGrid } from './controls/Tile';
export { CheckboxRow, RadioRow, SwitchRow } from './controls/Toggles';
export { Touchable } from './controls/Touchable';
export { Badge, CountBadge } from './feedback/Badge';
export { Banner } from './feedback/Banner';
export { EmptyState, ErrorState, LoadingState } from './feedback/States';
export { DayField } from './fields/DayField';
export { Field } from './fields/Field';
export { MoneyField, NumberField } from './fields/NumberField';
export { SearchField } from './fields/SearchField';
export { MultiSelect, Select } from './fields/Select';
export { TextField, type TextFieldProps } from './fields/TextField';
export { useSettled } from './fields/useSettled';
export { useBinding } from './forms/bound-fields';
export { ErrorWording } from './forms/ErrorWording';
export { submitForm } from './forms/submitForm';
export {
  FieldError,
  useAppForm,
  useFormLeaveGuard,
  useHasUnsavedChanges,
} from './forms/useAppForm';
export { confirmDiscard, useLeaveGuard } from './forms/useLeaveGuard';
export { useShortcut } from './keyboard/useShortcut';
export { Chrome } from './layout/Chrome';
export { FrameContext } from './layout/FrameContext';
export { Pane, Screen } from './layout/Screen';
export { Scroller } from './layout/Scroller';
export { Section } from './layout/Section';
export { SplitView } from './layout/SplitView';
export { Divider, Row, Stack } from './layout/Stack';
export { goBack } from './layout/TitleBar';
export { useIsScreenFocused } from './layout/useIsScreenFocused';
export { DataList } from './lists/DataList';
export { KeyValue } from './lists/KeyValue';
export { ListRow, type ListRowProps } from './lists/ListRow';
export { TableHead, TableRow, type Column } from './lists/Table';
export { confirm, ConfirmHost } from './overlays/confirm';
export { Sheet } from './overlays/Sheet';
export { toast } from './overlays/toast';
export { ToastHost } from './overlays/toaster';
export { Icon, type IconName } from './text/Icon';
export { Money } from './text/Money';
export { QrCode } from './text/QrCode';
export { Text, type TextProps } from './text/Text';
export { makeStyles, useColors } from './theme/styles';
export { sizes, space, type ColorName, type Tone } from './theme/theme';
export { useLayout, type Layout } from './theme/useLayout';
export { Failure, Loaded } from './feedback/Loaded';
export { useAction } from './feedback/useAction';
export { PagedList } from './lists/PagedList';
export { FormSheet } from './forms/FormSheet';
export { PagedSection } from './lists/PagedSection';
