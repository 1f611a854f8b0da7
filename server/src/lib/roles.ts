import type { User } from '../models.js';

export function isStaff(user: User): boolean {
  return user.role === 'agent' || user.role === 'claimsHandler';
}
