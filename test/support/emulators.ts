import { pointAtEmulators, portsFor } from '../../dev/run/environment';

/** Where this run's app and emulators listen. */
export const ports = portsFor('test');

// Set before any test loads, so that no test can reach a real project, however it was started.
pointAtEmulators(ports);
