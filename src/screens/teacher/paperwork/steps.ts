import type { RosterRow, WantedStudent } from '../../../domain/enrolling';
import type { DraftList } from './useDraftList';

export interface StepProps {
  /** The batch's name. */
  subtitle: string;
  onBack(): void;
}

/** For the steps that come before any account is made. */
export interface ListStepProps extends StepProps {
  list: DraftList;
  roster: RosterRow[];
  onConfirm(wanted: WantedStudent[]): void;
}
