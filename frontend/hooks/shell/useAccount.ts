import type { Account } from '@diwan/contract/account';
import { createContext, use } from 'react';

export const AccountContext = createContext<Account | undefined>(undefined);

/** The signed-in person, with `can` for what menus and add buttons offer. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('Only signed-in screens have an account.');
  return account;
}
