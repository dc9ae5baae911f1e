import { Account } from '@ca/core/accounts/account';
import { sessionOf } from '@ca/core/accounts/session';
import { createContext, type PropsWithChildren, useContext, useEffect, useMemo } from 'react';
import { useGo } from '../../navigation/go';
import { deviceName, transport } from '../../platform/network';
import { useStore } from '../../state/store';

const AccountContext = createContext<Account | null>(null);

export const useAccount = () => useContext(AccountContext) as Account;

export const useConnection = () => useAccount().connection;

export function AccountProvider({ children }: PropsWithChildren) {
  const store = useStore();
  const go = useGo();
  const account = useMemo(() => new Account({ store, fetch: transport, deviceName: deviceName() }), [store]);
  // It opens above whatever the user is doing, so "Continue offline" returns there with nothing lost.
  useEffect(() => account.auth.onChange(() => sessionOf(store)?.ended && go.to('signIn')), [account, store, go]);
  return <AccountContext value={account}>{children}</AccountContext>;
}
