import type {
  DocumentData,
  DocumentReference,
  Firestore,
  FirestoreDataConverter,
  PartialWithFieldValue,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';

import type { Attempt, TaskResult } from '../../../src/domain/model/attempt';
import type { Batch, JoinCode } from '../../../src/domain/model/batch';
import type { Enrollment, StudentMastery, StudentMonth } from '../../../src/domain/model/rollup';
import type {
  Badge,
  Best,
  CarriedBoard,
  CommitTime,
  PointArchive,
  PointEvent,
} from '../../../src/domain/model/score';
import type {
  CalendarMonth,
  Draft,
  QuestionSet,
  Series,
  Task,
} from '../../../src/domain/model/task';
import type { Millis, MonthKey, WeekKey } from '../../../src/domain/model/time';
import type { User } from '../../../src/domain/model/user';
import { readTogether } from './readTogether';

function holding<T extends DocumentData>(): FirestoreDataConverter<T> {
  return {
    toFirestore: (data: PartialWithFieldValue<T>) => data,
    fromFirestore: (snapshot: QueryDocumentSnapshot<T>) => snapshot.data(),
  };
}

/** Every path in the database, with the type that it holds. */
export function refs(db: Firestore) {
  const collection = <T extends DocumentData>(path: string) =>
    db.collection(path).withConverter(holding<T>());

  const collections = {
    users: () => collection<User>('users'),
    bests: (uid: string) => collection<Best>(`users/${uid}/bests`),
    badges: (uid: string) => collection<Badge>(`users/${uid}/badges`),
    moves: () => collection<{ studentId: string; fromBatchId: string }>('moves'),
    batches: () => collection<Batch>('batches'),
    enrollments: (batchId: string) => collection<Enrollment>(`batches/${batchId}/enrollments`),
    months: (batchId: string) => collection<StudentMonth>(`batches/${batchId}/months`),
    pointEvents: (batchId: string) => collection<PointEvent>(`batches/${batchId}/pointEvents`),
    allPointEvents: () => db.collectionGroup('pointEvents').withConverter(holding<PointEvent>()),
    pointArchives: (batchId: string) =>
      collection<PointArchive>(`batches/${batchId}/pointArchives`),
    calendar: (batchId: string) => collection<CalendarMonth>(`batches/${batchId}/calendar`),
    allSeries: () => collection<Series>('series'),
    /** Drafts share this collection, so check the `status` of a task named by a device. */
    tasks: () => collection<Task>('assignments'),
    drafts: () => collection<Draft>('assignments'),
    results: (taskId: string) => collection<TaskResult>(`assignments/${taskId}/results`),
    allResults: () => db.collectionGroup('results').withConverter(holding<TaskResult>()),
    attempts: () => collection<Attempt>('attempts'),
    joinCodes: () => collection<{ batchId: string; expiresAt: Millis; salt: string }>('joinCodes'),
    usernames: () => collection<{ studentId: string; pendingSince: Millis | null }>('usernames'),
    wrongGuesses: () => collection<{ codes: string[]; expiresAt: Millis }>('wrongGuesses'),
    deletions: () => collection<{ startedAt: Millis }>('deletions'),
  };

  return {
    ...collections,
    user: (uid: string) => collections.users().doc(uid),
    batch: (batchId: string) => collections.batches().doc(batchId),
    batchCode: (batchId: string) => collection<JoinCode>(`batches/${batchId}/private`).doc('code'),
    importLock: (batchId: string) =>
      collection<{ until: Millis }>(`batches/${batchId}/locks`).doc('import'),
    board: (batchId: string) => collection<CarriedBoard>(`batches/${batchId}/board`).doc('carried'),
    boardsCarried: () => collection<{ through: CommitTime }>('schedule').doc('boards'),
    enrollment: (batchId: string, uid: string) => collections.enrollments(batchId).doc(uid),
    ownMastery: (uid: string) => collection<StudentMastery>(`users/${uid}/mastery`).doc('current'),
    batchMastery: (batchId: string, uid: string) =>
      collection<StudentMastery>(`batches/${batchId}/mastery`).doc(uid),
    month: (batchId: string, uid: string, month: MonthKey) =>
      collections.months(batchId).doc(`${uid}_${month}`),
    pointArchive: (batchId: string, uid: string, week: WeekKey) =>
      collections.pointArchives(batchId).doc(`${uid}_${week}`),
    series: (seriesId: string) => collections.allSeries().doc(seriesId),
    task: (taskId: string) => collections.tasks().doc(taskId),
    questionSet: (taskId: string) =>
      collection<QuestionSet>(`assignments/${taskId}/questions`).doc('set'),
    result: (taskId: string, uid: string) => collections.results(taskId).doc(uid),
    attempt: (attemptId: string) => collections.attempts().doc(attemptId),
  };
}

/** A document's data, locked until the end of `tx` if one is given. */
export async function read<T>(ref: DocumentReference<T>, tx?: Transaction): Promise<T | undefined> {
  return (await (tx ? tx.get(ref) : ref.get())).data();
}

/** Those of the documents that exist, in order and in one round trip. */
export async function readEach<T extends DocumentData>(
  tx: Transaction,
  wanted: DocumentReference<T>[],
): Promise<T[]> {
  const dataOf = await readTogether(tx, wanted);
  return wanted.map((ref) => dataOf(ref)).filter((data) => data !== undefined);
}

export async function readAll<T>(query: Query<T>, tx?: Transaction): Promise<T[]> {
  return (await (tx ? tx.get(query) : query.get())).docs.map((doc) => doc.data());
}
