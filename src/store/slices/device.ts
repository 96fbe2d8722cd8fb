import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { FailureReason } from '../../api/failure';
import type { Role } from '../../domain/model/user';

/** Someone who is signed in on this device. */
export interface Member {
  uid: string;
  /** Names their Firebase app, and so their stored sign-in. */
  slot: string;
  role: Role;
  displayName: string;
  /** Their username or e-mail address. */
  login: string;
  /** The three pictures that open their account, in order. */
  lock: string[] | null;
  /** The batch just joined, until they have seen their new username. */
  newTo: string | null;
}

export interface DeviceState {
  members: Member[];
  /** The slot for the next sign-in. It is stored first, so that no token is ever left unowned. */
  spareSlot: string | null;
  theme: 'system' | 'light' | 'dark';
  activeUid: string | null;
  storageTrouble: FailureReason | null;
  /** The login of someone whom the server has just signed out. */
  endedLogin: string | null;
}

const initialState: DeviceState = {
  members: [],
  spareSlot: null,
  theme: 'system',
  activeUid: null,
  storageTrouble: null,
  endedLogin: null,
};

export const device = createSlice({
  name: 'device',
  initialState,
  reducers: {
    spareSlotChosen(state, { payload }: PayloadAction<string>) {
      state.spareSlot = payload;
    },
    memberAdded(state, { payload }: PayloadAction<Member>) {
      const place = state.members.findIndex(({ uid }) => uid === payload.uid);
      state.members[place < 0 ? state.members.length : place] = payload;
      state.spareSlot = null;
    },
    memberChanged(state, { payload }: PayloadAction<Partial<Member> & { uid: string }>) {
      Object.assign(state.members.find(({ uid }) => uid === payload.uid) ?? {}, payload);
    },
    memberRemoved(state, { payload }: PayloadAction<{ uid: string; endedLogin: string | null }>) {
      state.members = state.members.filter(({ uid }) => uid !== payload.uid);
      state.endedLogin = payload.endedLogin;
    },
    activeChanged(state, { payload }: PayloadAction<string | null>) {
      state.activeUid = payload;
      if (payload) state.endedLogin = null;
    },
    themeChosen(state, { payload }: PayloadAction<DeviceState['theme']>) {
      state.theme = payload;
    },
    storageTroubleChanged(state, { payload }: PayloadAction<FailureReason | null>) {
      state.storageTrouble = payload;
    },
  },
});

export const {
  spareSlotChosen,
  memberAdded,
  memberChanged,
  memberRemoved,
  activeChanged,
  themeChosen,
  storageTroubleChanged,
} = device.actions;

export const selectActiveMember = ({ members, activeUid }: DeviceState) =>
  members.find(({ uid }) => uid === activeUid);

/** Who the app opens for without asking: a teacher, or an only child with no lock. */
export function selectObviousMember({ members }: DeviceState): Member | undefined {
  const [only] = members;
  const teacher = members.find(({ role }) => role === 'teacher');
  return teacher ?? (members.length === 1 && !only?.lock ? only : undefined);
}
