import type { components } from './api.generated';

export type { paths } from './api.generated';

/** The schemas of server/openapi.yaml by name, as in `Schemas['Incident']`. */
export type Schemas = components['schemas'];
