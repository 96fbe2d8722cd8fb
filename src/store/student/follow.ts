import { commonReads } from '../../api/reads/common';
import { MINUTE } from '../../domain/calendar';
import { earliestDueShown } from '../../domain/homework/homework';
import type { Listeners } from '../listeners';
import { observe } from '../observe';
import { fetchUser, selectIsClockSynced, selectStudent, trueNow } from '../slices/account';
import type { AccountStore, RootState } from '../store';
import type { Tools } from '../tools';
import { selectHomework, selectHomeworkIsLive, getHomeworkReads } from './homework';
import { refreshReminders, registerForPush } from './reminding';

/** Past this, `setTimeout` overflows and fires at once. */
const LONGEST_WAIT_MS = 2 ** 31 - 1;

const selectHasRefusedRead = ({ reads }: RootState) =>
  Object.values(reads.statuses).includes('refused');

/** While a student is at the device, keeps their tasks, downloads and reminders up to date. */
export function followHomework(store: AccountStore, listeners: Listeners, { fetchMissing }: Tools) {
  const { dispatch } = store;
  let releases: (() => void)[] = [];
  let nextOpening: ReturnType<typeof setTimeout> | undefined;

  const getDueFrom = () => earliestDueShown(dispatch(trueNow()));

  /** Holds the new reads before releasing the old, so that an unchanged read keeps its listener. */
  function updateListeners() {
    const student = selectStudent(store.getState());
    if (!student) return;
    const earlier = releases;
    releases = [
      ...getHomeworkReads(student, getDueFrom()),
      ...student.batchIds.map(commonReads.batch),
    ].map(listeners.hold);
    earlier.forEach((release) => release());
  }

  function catchUp() {
    void dispatch(refreshReminders());
    void fetchMissing();
    // A test's questions can be fetched only from the moment it opens.
    const now = dispatch(trueNow());
    const waits = (selectHomework(store.getState()) ?? []).map(({ task }) => task.opensAt - now);
    clearTimeout(nextOpening);
    nextOpening = setTimeout(catchUp, Math.min(LONGEST_WAIT_MS, ...waits.filter((ms) => ms > 0)));
  }

  /** After a removal, a batch's listener can be refused before the user's listener has fired. */
  function refetchMemberships([hasRefusedRead]: readonly [boolean]) {
    // On failure, the user's listener still delivers the change.
    if (hasRefusedRead) dispatch(fetchUser()).catch(() => undefined);
  }

  // The first two selectors depend on `clockError`, which changes when `serverTime` responds.
  const stops = [
    observe(store, (state) => [getDueFrom(), selectStudent(state)], updateListeners),
    observe(
      store,
      (state) => [
        selectHomework(state),
        selectHomeworkIsLive(state),
        selectIsClockSynced(state),
        Math.trunc(Math.abs(state.account.clockError) / MINUTE),
      ],
      catchUp,
    ),
    observe(store, (state) => [selectHasRefusedRead(state)], refetchMemberships),
  ];
  void dispatch(registerForPush()).then(() => dispatch(refreshReminders()));

  return () => {
    [...stops, ...releases].forEach((stop) => stop());
    clearTimeout(nextOpening);
  };
}
