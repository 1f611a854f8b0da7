import { createDocumentFiles } from './document-files.js';
import { createDocumentRepository } from './document-repository.js';
import { createDocumentService } from './document-service.js';
import { createDraftService } from './draft-service.js';
import { createClaimReader } from './reader.js';
import { createClaimRepository } from './repository.js';
import { createReviewService } from './review-service.js';
import { createClaimWriter } from './writer.js';
export function createClaimServices(dependencies, { events, incidents, plans, push }) {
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
