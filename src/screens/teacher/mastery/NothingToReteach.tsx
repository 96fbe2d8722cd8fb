import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';

export function NothingToReteach({ anyWork }: { anyWork: boolean }) {
  return (
    <Card>
      {anyWork ? (
        <EmptyState
          compact
          icon="checkmark-done-outline"
          hue="good"
          title="Nothing to reteach"
          hint="Nobody keeps slipping on the same formula."
        />
      ) : (
        <EmptyState
          compact
          icon="grid-outline"
          title="No sums to go on yet"
          hint="Once students add and subtract, their answers show which formulas they know."
        />
      )}
    </Card>
  );
}
