import type { Account } from '@diwan/contract/account';
import type { ReactElement } from 'react';
import { useAccount } from '@/hooks/shell/useAccount';
import { NoSuchPage } from './NoSuchPage';

/** By the start of a route's name. */
const needs: [string, keyof Account['can']][] = [
  ['tasks/new', 'create_task'],
  ['projects/new', 'create_project'],
  ['meetings/new', 'create_meeting'],
  ['expenses', 'see_expenses'],
  ['assets', 'see_assets'],
  ['assets/new', 'create_asset'],
  ['payment-links', 'see_payment_links'],
  ['payment-links/new', 'create_payment_link'],
  ['users', 'manage_users'],
];

/** A link, or a change of role, can reach a screen that the menus do not offer this person. */
export function Guarded({
  name,
  children,
}: {
  name: string;
  children: ReactElement;
}): ReactElement {
  const { can } = useAccount();
  const allowed = needs.every(([start, ability]) => !name.startsWith(start) || can[ability]);
  return allowed ? children : <NoSuchPage />;
}
