import type { components } from './api.generated.js';

/** The schemas of openapi.yaml by name, as in `Schemas['Incident']`. */
export type Schemas = components['schemas'];

export type User = Schemas['User'];
