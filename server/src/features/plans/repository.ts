import type { Database } from '../../database.js';
import type { Schemas } from '../../models.js';

export interface Subscription {
  planId: Schemas['PlanId'];
  expiresAt: string;
}

export interface Membership {
  /** Null after the owner deleted the account. */
  ownerId: string | null;
  endedAt: string | null;
}

export interface PlanRepository {
  /** The newest subscription granted at or before `time`, expired or not. */
  findSubscription(userId: string, time: Date): Subscription | undefined;
  /** The newest family membership started at or before `time`, ended or not. */
  findMembership(userId: string, time: Date): Membership | undefined;
  listMemberIds(ownerId: string): string[];
  insertSubscription(userId: string, subscription: Subscription, grantedAt: Date): void;
}

export function createPlanRepository(database: Database): PlanRepository {
  const selectSubscription = database.prepare<[string, string], Subscription>(`
    SELECT plan_id AS planId, expires_at AS expiresAt FROM subscriptions
    WHERE user_id = ? AND granted_at <= ? ORDER BY id DESC LIMIT 1`);
  const selectMembership = database.prepare<[string, string], Membership>(`
    SELECT owner_id AS ownerId, ended_at AS endedAt FROM family_memberships
    WHERE member_id = ? AND started_at <= ? ORDER BY id DESC LIMIT 1`);
  const selectMemberIds = database
    .prepare<[string], string>(
      'SELECT member_id FROM family_memberships WHERE owner_id = ? AND ended_at IS NULL',
    )
    .pluck();
  const insertRow = database.prepare(
    'INSERT INTO subscriptions (user_id, plan_id, granted_at, expires_at) VALUES (?, ?, ?, ?)',
  );

  return {
    findSubscription: (userId, time) => selectSubscription.get(userId, time.toISOString()),
    findMembership: (userId, time) => selectMembership.get(userId, time.toISOString()),
    listMemberIds: (ownerId) => selectMemberIds.all(ownerId),
    insertSubscription: (userId, { planId, expiresAt }, grantedAt) =>
      insertRow.run(userId, planId, grantedAt.toISOString(), expiresAt),
  };
}
