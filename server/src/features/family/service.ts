import { runInTransaction } from '../../database.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/problem.js';
import type { Schemas, User } from '../../models.js';
import type { EventService } from '../events/service.js';
import type { PlanService } from '../plans/service.js';
import type { UserRepository } from '../users/repository.js';
import { createFamilyRepository, type Invite } from './repository.js';

/** Members besides the owner, pending invites included. */
export const MEMBER_LIMIT = 5;

/** Reads and changes invites after InviteService has stored them. */
export interface FamilyService {
  getFamily(user: User): Schemas['Family'];
  /** Throws 404 when the invite is unknown or removed. */
  getInvite(id: string): Invite;
  respondToInvite(invitee: User, id: string, status: 'accepted' | 'declined'): Invite;
  /** The owner removes any invite; a member leaves by removing the accepted one. */
  removeInvite(caller: User, id: string): void;
  /** Sends accountChanged to the owner and the invitee. */
  publishChange(invite: Invite): void;
}

interface FamilyCollaborators {
  users: UserRepository;
  plans: PlanService;
  events: EventService;
}

function createNotFoundError(id: string): ApiError {
  return new ApiError(404, 'notFound', `Invite ${id} was not found`);
}

export function createFamilyService(
  { database, clock }: Dependencies,
  { users, plans, events }: FamilyCollaborators,
): FamilyService {
  const repository = createFamilyRepository(database);

  function getInvite(id: string): Invite {
    const invite = repository.findInvite(id);
    if (!invite) {
      throw createNotFoundError(id);
    }
    return invite;
  }

  function publishChange({ ownerId, phone }: Invite): void {
    events.publishToUser(ownerId, { type: 'accountChanged' });
    const invitee = users.findUserByPhone(phone);
    if (invitee) {
      events.publishToUser(invitee.id, { type: 'accountChanged' });
    }
  }

  function isAcceptable({ status, ownerId }: Invite): boolean {
    return status === 'pending' && plans.ownsFamilyPlan(ownerId);
  }

  function joinFamily(invitee: User, invite: Invite): void {
    if (!isAcceptable(invite)) {
      throw new ApiError(409, 'inviteNotPending', `The plan of invite ${invite.id} has ended`);
    }
    if (invitee.planOwnerId !== null || plans.ownsFamilyPlan(invitee.id)) {
      throw new ApiError(409, 'alreadyInFamily', 'The caller is a member or owner of a family');
    }
    repository.startMembership(invitee.id, invite.ownerId, clock.now());
  }

  return {
    getInvite,
    publishChange,
    getFamily: (user) => ({
      memberLimit: MEMBER_LIMIT,
      sentInvites: repository.listInvitesByOwner(user.id),
      receivedInvites: repository
        .listInvitesByPhone(user.phone)
        .filter((invite) => invite.status === 'accepted' || isAcceptable(invite)),
    }),
    respondToInvite(invitee, id, status) {
      const invite = getInvite(id);
      if (invite.phone !== invitee.phone) {
        throw createNotFoundError(id);
      }
      if (invite.status !== 'pending') {
        throw new ApiError(409, 'inviteNotPending', `Invite ${id} has status ${invite.status}`);
      }
      runInTransaction(database, () => {
        if (status === 'accepted') {
          joinFamily(invitee, invite);
        }
        repository.setInviteStatus(id, status);
      });
      publishChange(invite);
      return getInvite(id);
    },
    removeInvite(caller, id) {
      const invite = getInvite(id);
      const isAccepted = invite.status === 'accepted';
      const isMember = isAccepted && invite.phone === caller.phone;
      if (invite.ownerId !== caller.id && !isMember) {
        throw createNotFoundError(id);
      }
      runInTransaction(database, () => {
        if (isAccepted) {
          repository.endMembership(invite.phone, clock.now());
        }
        repository.setInviteStatus(id, 'removed');
      });
      publishChange(invite);
    },
  };
}
