import { registerRootComponent } from 'expo';

import { appWith } from '../App';
import { deviceServices } from '../src/api/deviceServices';
import { localPush } from './app/localPush';

registerRootComponent(
  appWith({
    ...deviceServices,
    connect: async (slot, vault) =>
      (await import('./app/emulators')).connectToEmulators(slot, vault),
    push: localPush(),
  }),
);
