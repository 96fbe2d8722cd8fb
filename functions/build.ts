import { buildSync } from 'esbuild';

import { bundleOptions } from './bundle';

buildSync(bundleOptions(__dirname));
