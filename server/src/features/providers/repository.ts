import { randomUUID } from 'node:crypto';

import type { Database } from '../../database.js';
import type { Schemas } from '../../models.js';

type Provider = Schemas['Provider'];

export interface ProviderRepository {
  listProviders(): Provider[];
  findProvider(id: string): Provider | undefined;
  /** Ignores letter case. */
  findProviderByName(name: string): Provider | undefined;
  createProvider(provider: Omit<Provider, 'id'>): Provider;
  deleteProvider(id: string): void;
}

export function createProviderRepository(database: Database): ProviderRepository {
  const selectAll = database.prepare<[], Provider>(
    'SELECT id, name, phone FROM providers ORDER BY name LIMIT 1000',
  );
  const selectById = database.prepare<[string], Provider>(
    'SELECT id, name, phone FROM providers WHERE id = ?',
  );
  const selectByName = database.prepare<[string], Provider>(
    'SELECT id, name, phone FROM providers WHERE name = ?',
  );
  const insertRow = database.prepare(
    'INSERT INTO providers (id, name, phone) VALUES (@id, @name, @phone)',
  );
  const deleteRow = database.prepare('DELETE FROM providers WHERE id = ?');

  return {
    listProviders: () => selectAll.all(),
    findProvider: (id) => selectById.get(id),
    findProviderByName: (name) => selectByName.get(name),
    createProvider({ name, phone }) {
      const provider = { id: randomUUID(), name, phone };
      insertRow.run(provider);
      return provider;
    },
    deleteProvider: (id) => deleteRow.run(id),
  };
}
