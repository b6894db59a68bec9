import type { Services } from '@/services/types';

import { createLifecycleActions } from './actions/lifecycleActions';
import { createPoolActions } from './actions/poolActions';
import { createPresetActions } from './actions/presetActions';
import { createRollActions } from './actions/rollActions';
import { createStoredDataActions } from './actions/storedDataActions';
import { watchPresets } from './actions/watchPresets';
import { createStores } from './stores/createStores';

/** Creates the stores and the actions of one running app. Call `actions.hydrateStores` next. */
export function createDataLayer(services: Services) {
  const stores = createStores(services);
  const poolActions = createPoolActions(stores);
  watchPresets(stores, poolActions);
  const actions = {
    ...poolActions,
    ...createRollActions(stores, services, poolActions),
    ...createStoredDataActions(stores, services, poolActions),
    ...createPresetActions(stores, services),
    ...createLifecycleActions(stores, services),
  };
  return { services, stores, actions };
}

export type DataLayer = ReturnType<typeof createDataLayer>;
