import { Select } from '../../../components/forms/Select';
import { limits } from '../../../domain/limits';
import { wholeNumbers } from '../../../domain/questions/numbers';
import { describeLevel } from './wording';

const levels = wholeNumbers(limits.level.min, limits.level.max).map((value) => ({
  value,
  label: describeLevel(value),
}));

interface Props {
  value: number;
  onChange: (level: number) => void;
  hint?: string;
}

export function LevelField(props: Props) {
  return <Select label="Level" options={levels} {...props} />;
}
