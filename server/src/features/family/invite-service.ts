import { subHours } from 'date-fns/subHours';

import { runInTransaction } from '../../database.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/problem.js';
import type { User } from '../../models.js';
import type { PlanService } from '../plans/service.js';
import { formatInviteSms } from './invite-sms.js';
import { createFamilyRepository, type Invite } from './repository.js';
import { type FamilyService, MEMBER_LIMIT } from './service.js';

const RATE_WINDOW_HOURS = 24;
const MAX_INVITES_PER_OWNER = 20;
const MAX_SMS_PER_PHONE = 3;

export interface InviteService {
  /** Stores an invite for the E.164 `phone`, or returns the pending one whose SMS failed. */
  createInvite(owner: User, phone: string): Invite;
  /** Throws 503 if the gateway fails. The invite stays, so the same request can be repeated. */
  sendInviteSms(invite: Invite): Promise<void>;
}

export function createInviteService(
  { database, clock, smsSender }: Dependencies,
  family: FamilyService,
  plans: PlanService,
): InviteService {
  const repository = createFamilyRepository(database);
  const getWindowStart = (): Date => subHours(clock.now(), RATE_WINDOW_HOURS);

  function assertWithinLimits(ownerId: string, invites: Invite[]): void {
    if (invites.filter(({ status }) => status !== 'declined').length >= MEMBER_LIMIT) {
      throw new ApiError(409, 'familyLimitReached', 'Family limit reached');
    }
    if (repository.countInvitesByOwner(ownerId, getWindowStart()) >= MAX_INVITES_PER_OWNER) {
      const limit = `${MAX_INVITES_PER_OWNER} invites in ${RATE_WINDOW_HOURS} hours`;
      throw new ApiError(429, 'rateLimited', `The caller has reached the limit of ${limit}`);
    }
  }

  /** Returns the id of the invite whose SMS is due. */
  function storeInvite(ownerId: string, phone: string): string {
    const invites = repository.listInvitesByOwner(ownerId);
    const previousInvite = invites.find((invite) => invite.phone === phone);
    if (previousInvite?.status === 'pending' && repository.clearSmsFailure(previousInvite.id)) {
      return previousInvite.id;
    }
    if (previousInvite && previousInvite.status !== 'declined') {
      throw new ApiError(409, 'duplicateInvite', `phone already has invite ${previousInvite.id}`);
    }
    assertWithinLimits(ownerId, invites);
    if (previousInvite) {
      repository.setInviteStatus(previousInvite.id, 'removed');
    }
    return repository.insertInvite(ownerId, phone, clock.now());
  }

  async function sendInviteSms({ id, phone, ownerName }: Invite): Promise<void> {
    // Skipped without an error, which would tell the caller about other owners' invites.
    if (repository.countInvitesByPhone(phone, getWindowStart()) > MAX_SMS_PER_PHONE) {
      return;
    }
    try {
      await smsSender.sendSms({ to: phone, body: formatInviteSms(ownerName) });
    } catch (cause) {
      repository.markSmsFailure(id);
      const detail = `Invite ${id} is stored, but the SMS gateway refused its message`;
      throw new ApiError(503, 'smsUnavailable', detail, { cause });
    }
  }

  return {
    sendInviteSms,
    createInvite(owner, phone) {
      if (!plans.ownsFamilyPlan(owner.id)) {
        throw new ApiError(403, 'familyPlanRequired', 'The caller owns no active family plan');
      }
      if (phone === owner.phone) {
        throw new ApiError(400, 'selfInvite', "phone is the caller's own number");
      }
      const id = runInTransaction(database, () => storeInvite(owner.id, phone));
      const invite = family.getInvite(id);
      family.publishChange(invite);
      return invite;
    },
  };
}
