import { randomUUID } from 'node:crypto';
export function createProviderRepository(database) {
    const selectAll = database.prepare('SELECT id, name, phone FROM providers ORDER BY name LIMIT 1000');
    const selectById = database.prepare('SELECT id, name, phone FROM providers WHERE id = ?');
    const insertRow = database.prepare('INSERT INTO providers (id, name, phone) VALUES (@id, @name, @phone)');
    return {
        listProviders: () => selectAll.all(),
        findProvider: (id) => selectById.get(id),
        createProvider({ name, phone }) {
            const provider = { id: randomUUID(), name, phone };
            insertRow.run(provider);
            return provider;
        },
    };
}
