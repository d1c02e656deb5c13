import { browserLocalPersistence, type Persistence } from 'firebase/auth';

export const signInPersistence: Persistence = browserLocalPersistence;
