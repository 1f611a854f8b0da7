import type { Clock } from '../../adapters/clock.js';
import type { IncidentRepository } from '../incidents/repository.js';
import type { PlanService } from '../plans/service.js';
import type { PushService } from '../push/service.js';
import type { DocumentFiles } from './document-files.js';
import type { DocumentRepository } from './document-repository.js';
import type { ClaimReader } from './reader.js';
import type { ClaimRepository } from './repository.js';
import type { ClaimWriter } from './writer.js';

/** What the draft, document and review services receive. */
export interface ClaimContext {
  clock: Clock;
  incidents: IncidentRepository;
  plans: PlanService;
  push: PushService;
  claims: ClaimRepository;
  documents: DocumentRepository;
  files: DocumentFiles;
  reader: ClaimReader;
  writer: ClaimWriter;
}
