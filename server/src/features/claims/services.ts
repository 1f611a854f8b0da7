import type { Dependencies } from '../../dependencies.js';
import type { EventService } from '../events/service.js';
import type { ClaimContext } from './context.js';
import { createDocumentFiles } from './document-files.js';
import { createDocumentRepository } from './document-repository.js';
import { createDocumentService, type DocumentService } from './document-service.js';
import { createDraftService, type DraftService } from './draft-service.js';
import { type ClaimReader, createClaimReader } from './reader.js';
import { type ClaimRepository, createClaimRepository } from './repository.js';
import { createReviewService, type ReviewService } from './review-service.js';
import { createClaimWriter } from './writer.js';

export interface ClaimServices {
  repository: ClaimRepository;
  reader: ClaimReader;
  drafts: DraftService;
  documents: DocumentService;
  review: ReviewService;
}

interface OtherFeatures extends Pick<ClaimContext, 'incidents' | 'plans' | 'push'> {
  events: EventService;
}

export function createClaimServices(
  dependencies: Dependencies,
  { events, incidents, plans, push }: OtherFeatures,
): ClaimServices {
  const { config, database, clock } = dependencies;
  const claims = createClaimRepository(database);
  const documents = createDocumentRepository(database);
  const files = createDocumentFiles(config.uploadDirectory);
  const reader = createClaimReader(claims, documents, incidents);
  const writer = createClaimWriter(dependencies, claims, events);
  const context = { clock, incidents, plans, push, claims, documents, files, reader, writer };

  return {
    repository: claims,
    reader,
    drafts: createDraftService(context),
    documents: createDocumentService(context),
    review: createReviewService(context),
  };
}
