import { messageFor } from '../../api/failure';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { GroupRow } from '../../components/RowGroup';
import { formatWhen } from '../../domain/format';
import type { Attempt } from '../../domain/model/attempt';
import { useNow } from '../shared/useNow';
import { Panel } from './Panel';
import type { Result } from './useResult';

/** Why an attempt earns nothing, or why a teacher might doubt it. */
export function ResultNotices({ result, own }: { result: Result; own: boolean }) {
  if (result.state === 'refused') {
    return (
      <Notice
        kind="warning"
        title="Not handed in"
        message={`${messageFor(result.reason)} This result stays on this device, and earns no points.`}
      />
    );
  }
  if (result.state === 'rerun') {
    return <Notice kind="info" message="Fixing mistakes is for learning, not for points." />;
  }
  if (own || result.state !== 'confirmed' || !result.work.flagged) return null;
  return (
    <Notice
      kind="warning"
      icon="flash"
      title="Too fast"
      message="These answers came faster than a person can type."
    />
  );
}

/** Work done offline arrives after it was finished, so a teacher sees both times. */
export function HandInCard({
  attempt: { origin, late, finishedAt, receivedAt },
}: {
  attempt: Attempt;
}) {
  const now = useNow();
  const chip = <Chip label={late ? 'Late' : 'On time'} hue={late ? 'warning' : 'good'} />;
  return (
    <Panel title="Handed in" trailing={origin.mode === 'assigned' && chip}>
      <GroupRow icon="flag" hue="indigo" title="Finished" hint={formatWhen(finishedAt, now)} />
      <GroupRow icon="cloud-done" hue="teal" title="Received" hint={formatWhen(receivedAt, now)} />
    </Panel>
  );
}
