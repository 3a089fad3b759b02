import type { User } from '@plot/domain';
import type { UserRow } from '../db/tables';

export function toUser(row: Omit<UserRow, 'passwordHash'>): User {
  const { id, email, displayName, role, associateCode, active, createdAt } = row;
  return { id, email, displayName, role, associateCode, active: active === 1, createdAt };
}
