import { type ExtractState, useStore } from 'zustand';

import type { Stores } from '@/stores';

import { useServices } from './use-services';

/** Subscribes to part of a store. `selector` must return a stable value, not a new object. */
export function useStoreState<Name extends keyof Stores, Value>(
  name: Name,
  selector: (state: ExtractState<Stores[Name]>) => Value,
): Value {
  return useStore(useServices().stores[name], selector);
}
