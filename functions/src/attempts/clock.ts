import { DAY, SECOND } from '../../../src/domain/calendar';
import type { Millis } from '../../../src/domain/model/time';

const BELIEVED_FOR = 7 * DAY;

/** A gap this small is the upload's own journey, which must not make punctual work late. */
const IN_TRANSIT = 15 * SECOND;

interface Claim {
  finishedAt: Millis;
  sentAt: Millis;
  lastServerTime: Millis;
}

/** When a drill ended by the server's clock, as far as the device's word can be taken. */
export function believedFinish({ finishedAt, sentAt, lastServerTime }: Claim, now: Millis): Millis {
  const gap = now - sentAt;
  const clockError = gap >= 0 && gap <= IN_TRANSIT ? 0 : gap;
  return Math.min(now, Math.max(finishedAt + clockError, lastServerTime, now - BELIEVED_FOR));
}
