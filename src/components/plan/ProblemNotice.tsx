import { Notice } from '../Notice';

interface Props<T> {
  problem: { message: string; fix?: T } | null;
  onFix: (fixed: T) => void;
}

/** Why some settings cannot be used, with a button for the nearest that can. */
export function ProblemNotice<T>({ problem, onFix }: Props<T>) {
  const fix = problem?.fix;
  const action = fix === undefined ? undefined : { label: 'Fix it', onPress: () => onFix(fix) };
  return <Notice kind="error" message={problem?.message} action={action} />;
}
