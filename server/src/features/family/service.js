import { runInTransaction } from '../../database.js';
import { ApiError } from '../../http/problem.js';
import { createFamilyRepository } from './repository.js';
/** Members besides the owner, pending invites included. */
export const MEMBER_LIMIT = 5;
function createNotFoundError(id) {
    return new ApiError(404, 'notFound', `Invite ${id} was not found`);
}
export function createFamilyService({ database, clock }, { users, plans, events }) {
    const repository = createFamilyRepository(database);
    function getInvite(id) {
        const invite = repository.findInvite(id);
        if (!invite) {
            throw createNotFoundError(id);
        }
        return invite;
    }
    function publishChange({ ownerId, phone }) {
        events.publishToUser(ownerId, { type: 'accountChanged' });
        const invitee = users.findUserByPhone(phone);
        if (invitee) {
            events.publishToUser(invitee.id, { type: 'accountChanged' });
        }
    }
    function isAcceptable({ status, ownerId }) {
        return status === 'pending' && plans.ownsFamilyPlan(ownerId);
    }
    function joinFamily(invitee, invite) {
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
