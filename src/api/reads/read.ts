import type { CommitTime } from '../../domain/model/score';

type Value = string | number | boolean | CommitTime;
export type Filter = [field: string, op: '==' | '<' | '<=' | '>' | '>=' | 'array-contains', Value];

interface Source {
  path: string;
  /** The batch whose data this is. It leaves the device when the account leaves the batch. */
  batchId?: string;
  /** Whether it is stored for use offline. `first` outlasts the rest when room runs short. */
  store?: 'first' | 'never';
}

export interface QuerySource extends Source {
  /** `path` names a collection group. */
  group?: true;
  where?: Filter[];
  orderBy?: [field: string, direction: 'asc' | 'desc'];
  limit?: number;
}

/**
 * A Firestore read, described as plain data: screens can name one before Firestore has loaded, and
 * tests hold each against the rules and the indexes. `key` names its result on the device.
 */
export type Read<Result> = { key: string; result?: Result } & (
  ({ kind: 'document' } & Source) | ({ kind: 'query' } & QuerySource)
);

/** Its result is null when there is no such document. */
export function documentRead<T>(source: Source): Read<T | null> {
  return { kind: 'document', key: source.path, ...source };
}

/** Leave a moving bound or a growing limit out of `key`, and the last result shows meanwhile. */
export function queryRead<T>(key: string, source: QuerySource): Read<T[]> {
  return { kind: 'query', key, ...source };
}
