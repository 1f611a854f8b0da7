import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { subDays } from 'date-fns/subDays';

import type { Clock } from '../../src/adapters/clock.js';
import { toSouthAfricanDate } from '../../src/features/claims/deadline.js';
import type { ClaimState, ClaimTimelineEntry } from '../../src/features/claims/repository.js';
import type { User } from '../../src/models.js';
import type { Services } from '../../src/services.js';
import type { SeedUsers } from './accounts.js';
import { type ClaimSample, DRIVER_CLAIM, OTHER_CLAIMS } from './claim-samples.js';

const SAMPLE_DOCUMENT_PATH = path.join(import.meta.dirname, 'sample-document.png');
const DAYS_BETWEEN_ENTRIES = 4;

/** Writes through the repository, so that each timeline has past dates and no push is sent. */
export async function seedClaims(
  { users, claims }: Services,
  clock: Clock,
  { driver, claimsHandler }: SeedUsers,
): Promise<void> {
  const sampleDocument = await readFile(SAMPLE_DOCUMENT_PATH);

  async function seedClaim(owner: User, sample: ClaimSample): Promise<void> {
    const accidentTime = subDays(clock.now(), sample.accidentAgeDays);
    const claim: ClaimState = {
      id: randomUUID(),
      userId: owner.id,
      incidentId: null,
      accidentDate: toSouthAfricanDate(accidentTime),
      place: sample.place,
      injuries: sample.injuries,
      status: 'draft',
    };
    claims.repository.saveClaim(claim, accidentTime);
    await claims.documents.addDocument(owner, claim.id, sampleDocument);

    const entries: ClaimTimelineEntry[] = [
      { status: 'submitted' },
      ...sample.reviewEntries.map((entry) => ({ ...entry, handlerId: claimsHandler.id })),
    ];
    for (const [index, entry] of entries.entries()) {
      const time = subDays(clock.now(), (entries.length - index) * DAYS_BETWEEN_ENTRIES);
      claim.status = entry.status ?? claim.status;
      claims.repository.saveClaim(claim, time);
      claims.repository.appendTimelineEntry(claim.id, entry, time);
    }
  }

  await seedClaim(driver, DRIVER_CLAIM);
  for (const [index, [fullName, sample]] of Object.entries(OTHER_CLAIMS).entries()) {
    const phone = `+2782555086${index}`;
    await seedClaim(users.createUser({ phone, fullName, role: 'driver' }), sample);
  }
}
