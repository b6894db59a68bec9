import type { Services } from '@/services/types';

import { createCollectionContentActions } from './actions/collectionContentActions';
import { createLifecycleActions } from './actions/lifecycleActions';
import { createPoolActions } from './actions/poolActions';
import { createPresetActions } from './actions/presetActions';
import { createPresetRollActions } from './actions/presetRollActions';
import { createRollActions } from './actions/rollActions';
import { createStoredDataActions } from './actions/storedDataActions';
import { createTargetActions } from './actions/targetActions';
import { watchPresets } from './actions/watchPresets';
import { createStores } from './stores/createStores';

/** Creates the stores and the actions of one running app. Call `actions.hydrateStores` next. */
export function createDataLayer(services: Services) {
  const stores = createStores(services);
  const poolActions = createPoolActions(stores);
  const targetActions = createTargetActions(stores, poolActions);
  const rollActions = createRollActions(stores, services, poolActions, targetActions);
  const presetActions = createPresetActions(stores, services);
  watchPresets(stores, poolActions);
  const actions = {
    ...poolActions,
    ...targetActions,
    ...rollActions,
    ...presetActions,
    ...createPresetRollActions(stores, rollActions, presetActions),
    ...createCollectionContentActions(stores, services, presetActions),
    ...createStoredDataActions(stores, services, poolActions),
    ...createLifecycleActions(stores, services),
  };
  return { services, stores, actions };
}

export type DataLayer = ReturnType<typeof createDataLayer>;
