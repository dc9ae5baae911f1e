import type { Preferences } from '@ca/core/vault/ports';
import { createMMKV } from 'react-native-mmkv';

/** MMKV on phones; in browsers the library itself uses localStorage. */
export function openPreferences(): Preferences {
  const mmkv = createMMKV({ id: 'preferences' });
  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    clear: () => mmkv.clearAll(),
  };
}
