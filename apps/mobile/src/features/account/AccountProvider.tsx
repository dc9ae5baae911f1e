import { Account } from '@ca/core/accounts/account';
import { createContext, type PropsWithChildren, useContext, useMemo } from 'react';
import { deviceName, transport } from '../../platform/network';
import { useStore } from '../../state/store';

const AccountContext = createContext<Account | null>(null);

export const useAccount = () => useContext(AccountContext) as Account;

export const useConnection = () => useAccount().connection;

export function AccountProvider({ children }: PropsWithChildren) {
  const store = useStore();
  const account = useMemo(() => new Account({ store, fetch: transport, deviceName: deviceName() }), [store]);
  return <AccountContext value={account}>{children}</AccountContext>;
}
