export { BarChart } from './charts/BarChart';
export type { ChartPoint } from './charts/geometry';
export { LineChart } from './charts/LineChart';
export { ProgressRing } from './charts/ProgressRing';
export { Avatar } from './content/Avatar';
export { Banner } from './content/Banner';
export { Chip, type ChipProps } from './content/Chip';
export { CountBadge } from './content/CountBadge';
export { DetailRow } from './content/DetailRow';
export { Icon, type IconComponent } from './content/Icon';
export { IconLabel } from './content/IconLabel';
export { ListRow } from './content/ListRow';
export { MetricTile } from './content/MetricTile';
export { ProgressBar } from './content/ProgressBar';
export { QrCode } from './content/QrCode';
export { MAX_FONT_SCALE, Text } from './content/Text';
export { AddButton } from './controls/AddButton';
export { Button, type Action } from './controls/Button';
export { DateStepper } from './controls/DateStepper';
export { DeleteButton } from './controls/DeleteButton';
export { FilterChips } from './controls/FilterChips';
export { IconButton } from './controls/IconButton';
export { Input } from './controls/Input';
export type { Option } from './controls/option';
export { PickerButton } from './controls/PickerButton';
export { QuickActionGrid, type QuickAction } from './controls/QuickActionGrid';
export { SearchField } from './controls/SearchField';
export { SegmentedControl } from './controls/SegmentedControl';
export { SwitchRow } from './controls/SwitchRow';
export { Touchable } from './controls/Touchable';
export { DateField, TimeField } from './form/DateField';
export { FieldFrame, type FieldProps } from './form/FieldFrame';
export { FormScreen } from './form/FormScreen';
export { PickerField, type PickerFieldProps } from './form/PickerField';
export { SegmentedField } from './form/SegmentedField';
export { MultiSelectField, SelectField } from './form/SelectField';
export { SwitchField } from './form/SwitchField';
export {
  EmailField,
  MultilineField,
  NumberField,
  PasswordField,
  TextField,
} from './form/TextField';
export { ToggleChipsField } from './form/ToggleChipsField';
export { useDiscardGuard } from './form/useDiscardGuard';
export { useZodForm } from './form/useZodForm';
export { Card } from './layout/Card';
export { List } from './layout/List';
export { ListCard } from './layout/ListCard';
export { BottomPaddingContext, Screen } from './layout/Screen';
export { ScrollBody } from './layout/ScrollBody';
export { SectionHeader } from './layout/SectionHeader';
export { TabBar } from './layout/TabBar';
export { useIsCompact } from './layout/useIsCompact';
export { useRefreshControl } from './layout/useRefreshControl';
export { BottomSheet } from './overlays/BottomSheet';
export { useConfirm } from './overlays/ConfirmProvider';
export { MultiSelectSheet, SelectSheet } from './overlays/SelectSheet';
export { useToast } from './overlays/ToastProvider';
export {
  useHaptics,
  useIsOnline,
  type DatePickerProps,
  type HapticFeedback,
} from './platformContext';
export { EmptyState, useNoResultsState, type EmptyStateProps } from './states/EmptyState';
export { ErrorBoundary } from './states/ErrorBoundary';
export { QueryList } from './states/QueryList';
export { QueryView, type QueryState } from './states/QueryView';
export { ListSkeleton, Skeleton } from './states/Skeleton';
export { UiProvider } from './UiProvider';
