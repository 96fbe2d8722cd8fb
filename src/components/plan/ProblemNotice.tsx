import { ProblemSpot } from '../forms/ProblemSpot';
import { Notice } from '../Notice';

interface Props<T> {
  problem: { message: string; fix?: T } | null | undefined;
  onFix: (fixed: T) => void;
  title?: string;
}

/** Why some settings cannot be used, with a button for the nearest that can. */
export function ProblemNotice<T>({ problem, onFix, title }: Props<T>) {
  if (!problem) return null;
  const { message, fix } = problem;
  const action = fix === undefined ? undefined : { label: 'Fix it', onPress: () => onFix(fix) };
  return (
    <ProblemSpot>
      <Notice kind="error" title={title} message={message} action={action} />
    </ProblemSpot>
  );
}
