import type { Schemas } from '@/models';

export function isStaff(user: Schemas['User'] | null): boolean {
  return user?.role === 'agent' || user?.role === 'claimsHandler';
}

/** A plan holder or a family member. */
export function isDriver(user: Schemas['User'] | null): boolean {
  return user !== null && !isStaff(user);
}
