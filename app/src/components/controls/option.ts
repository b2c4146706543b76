import type { StatusTone } from '../../theme';

export type OptionValue = string | number;

export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  /** A second line in select sheets; searched together with the label. */
  description?: string;
  /** The selected colour in a SegmentedControl. */
  tone?: StatusTone;
  disabled?: boolean;
}

export interface SingleChoiceProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
