import { registerRootComponent } from 'expo';

import { appWith, appWithout } from './App';
import { deviceServices } from './src/api/deviceServices';
import type { Services } from './src/api/services';
import { readSettings } from './src/config/settings';

const { project, missing } = readSettings();

const connect: Services['connect'] = async (slot, vault) => {
  const { backendOver, openFirebase } = await import('./src/api/firebase/connect');
  return backendOver(openFirebase(project, slot, vault));
};

registerRootComponent(
  missing.length > 0 ? appWithout(missing) : appWith({ ...deviceServices, connect }),
);
