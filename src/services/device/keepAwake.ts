import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../keepAwake';

// Android rejects both calls while it has no activity. The screen then times out as usual.
function ignoreRejection(): void {}

export const keepAwake: KeepAwake = {
  acquire() {
    const tag = randomUUID();
    const activation = activateKeepAwakeAsync(tag).catch(ignoreRejection);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreRejection);
  },
};
