import { z } from 'zod';

import { createProviderRepository } from '../features/providers/repository.js';
import { defineCommand, nameOption } from './command.js';

// Not normalised to E.164, because ambulance services use short numbers such as 10177.
const serviceNumberOption = z
  .string()
  .transform((input) => input.replace(/\(0\)|[\s\p{Cf}().-]/gu, ''))
  .pipe(z.string().regex(/^\+?\d{3,15}$/, 'Expected a phone number of 3 to 15 digits'))
  .describe('number');

export const addProvider = defineCommand(
  { name: nameOption, phone: serviceNumberOption },
  ({ database }, { name, phone }) => {
    const providers = createProviderRepository(database);
    if (providers.findProviderByName(name)) {
      throw new Error(`A provider named ${name} already exists`);
    }
    providers.createProvider({ name, phone });
    return `Added ${name} (${phone})`;
  },
);

export const removeProvider = defineCommand({ name: nameOption }, ({ database }, { name }) => {
  const providers = createProviderRepository(database);
  const provider = providers.findProviderByName(name);
  if (!provider) {
    throw new Error(`No provider is named ${name}`);
  }
  providers.deleteProvider(provider.id);
  return `Removed ${provider.name}`;
});

export const listProviders = defineCommand({}, ({ database }) =>
  createProviderRepository(database)
    .listProviders()
    .map(({ phone, name }) => `${phone}\t${name}`)
    .join('\n'),
);
