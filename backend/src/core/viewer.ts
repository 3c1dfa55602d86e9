import type { Role } from '@diwan/contract/users';
import type { Locale } from '@diwan/contract/wording';
import type { SQL } from 'drizzle-orm';

/** Whom a policy judges: one person, or each row of a query over people. */
export interface Subject {
  id: string | SQL;
  role: Role;
}

/** The signed-in person. */
export interface Viewer extends Subject {
  id: string;
  name: string;
  locale: Locale;
}

export const isAdmin = ({ role }: Subject): boolean => role === 'admin';
export const isManager = ({ role }: Subject): boolean => role === 'admin' || role === 'manager';
export const isEmployee = ({ role }: Subject): boolean => role !== 'client';
