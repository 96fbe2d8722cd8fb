import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';

import type { Read } from '../../api/reads/read';
import type { Millis } from '../../domain/model/time';
import type { User } from '../../domain/model/user';
import { userReceived } from './account';

export type ReadStatus = 'loading' | 'live' | 'offline' | 'refused' | 'failed';

interface Entry extends Pick<Read<unknown>, 'batchId' | 'store'> {
  data: unknown;
  /** When it was last known to agree with the server. */
  updatedAt: Millis;
}

type Entries = Record<string, Entry>;

interface ReadsState {
  entries: Entries;
  /** Only for reads that are being listened to. */
  statuses: Record<string, ReadStatus>;
}

const IDLE_ENTRIES_KEPT = 100;
const STORED_CHARACTERS = 400_000;

const initialState: ReadsState = { entries: {}, statuses: {} };

const byWorth = (entries: Entries) =>
  Object.entries(entries).sort(
    ([, a], [, b]) =>
      Number(b.store === 'first') - Number(a.store === 'first') || b.updatedAt - a.updatedAt,
  );

/** Whether this is the data of a batch that a student is no longer in. */
export const hasLeft = (user: User | null, { batchId }: Pick<Entry, 'batchId'>) =>
  user?.role === 'student' && batchId !== undefined && !user.batchIds.includes(batchId);

function leaveLive({ entries, statuses }: ReadsState, key: string, at: Millis) {
  const entry = entries[key];
  if (entry && statuses[key] === 'live') entry.updatedAt = at;
}

type ResultAction = PayloadAction<{ read: Read<unknown>; data: unknown; at: Millis }>;

/** The server's last answer to each read, by the read's key. */
export const reads = createSlice({
  name: 'reads',
  initialState,
  reducers: {
    resultReceived(state, { payload: { read, data, at } }: ResultAction) {
      const { key, batchId, store } = read;
      // Frozen here at the top, so that Immer does not walk a year of roll-ups to do it.
      state.entries[key] = { data: Object.freeze(data), updatedAt: at, batchId, store };
      state.statuses[key] = 'live';
    },
    statusChanged(
      state,
      { payload }: PayloadAction<{ key: string; status: ReadStatus; at: Millis }>,
    ) {
      leaveLive(state, payload.key, payload.at);
      state.statuses[payload.key] = payload.status;
      if (payload.status === 'refused') delete state.entries[payload.key];
    },
    readReleased(state, { payload }: PayloadAction<{ key: string; at: Millis }>) {
      leaveLive(state, payload.key, payload.at);
      delete state.statuses[payload.key];
      const idle = byWorth(state.entries).filter(([key]) => !state.statuses[key]);
      for (const [key] of idle.slice(IDLE_ENTRIES_KEPT)) delete state.entries[key];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(userReceived, ({ entries }, { payload: user }) => {
      for (const [key, entry] of Object.entries(entries)) {
        if (hasLeft(user, entry)) delete entries[key];
      }
    }),
});

export const { resultReceived, statusChanged, readReleased } = reads.actions;

export const resultOf = <Result>(entries: Entries, read: Read<Result>) =>
  entries[read.key]?.data as Result | undefined;

const sizes = new WeakMap<Entry, number>();

function sizeOf(entry: Entry): number {
  const size = sizes.get(entry) ?? JSON.stringify(entry).length;
  sizes.set(entry, size);
  return size;
}

function entriesThatFit(entries: Entries): Entries {
  const kept: Entries = {};
  let room = STORED_CHARACTERS;
  for (const [key, entry] of byWorth(entries)) {
    if (entry.store === 'never' || sizeOf(entry) > room) continue;
    kept[key] = entry;
    room -= sizeOf(entry);
  }
  return kept;
}

export const withinStorageBudget = createTransform(entriesThatFit, null, {
  whitelist: ['entries'],
});
