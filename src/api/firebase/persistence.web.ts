import { indexedDBLocalPersistence, type Persistence } from 'firebase/auth';

export const persistenceIn = (): Persistence => indexedDBLocalPersistence;
