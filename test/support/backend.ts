import { emulatedBackend } from '../../dev/run/backend';
import { ports } from './emulators';

export const { db, auth } = emulatedBackend(ports);
