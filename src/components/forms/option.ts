import type { IconName } from '../Icon';

export type OptionValue = string | number | null;

export interface Option<T extends OptionValue> {
  value: T;
  label: string;
  icon?: IconName;
  /** A fuller name for screen readers. */
  spokenLabel?: string;
  disabled?: boolean;
}
