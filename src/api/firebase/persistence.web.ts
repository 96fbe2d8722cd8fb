import { indexedDBLocalPersistence, type Persistence } from 'firebase/auth';

export const createAuthPersistence = (): Persistence => indexedDBLocalPersistence;
