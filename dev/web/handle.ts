import type { Runtime } from '../../src/actions/runtime';
import { rootNavigation } from '../../src/navigation/rootNavigation';
import * as samples from '../samples';

declare global {
  var temavia: {
    app: Runtime;
    navigation: typeof rootNavigation;
    samples: typeof samples;
  };
}

/** Lets end-to-end tests and benchmarks seed and inspect the running app. */
export function exposeHandle(app: Runtime): void {
  globalThis.temavia = { app, navigation: rootNavigation, samples };
}
