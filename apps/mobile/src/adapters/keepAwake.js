import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'practice';

// Android rejects both calls when it has no activity. The screen then keeps its usual timeout.
function ignoreError() {}

export function createKeepAwake() {
  return {
    activate: () => activateKeepAwakeAsync(TAG).catch(ignoreError),
    deactivate: () => deactivateKeepAwake(TAG).catch(ignoreError),
  };
}
