import type { Feature } from '../../navigation/feature';
import { AccountProvider } from './AccountProvider';
import { AccountScreen } from './AccountScreen';
import { AccountSettings } from './AccountSettings';
import { ChangePassword } from './ChangePassword';
import { DeleteAccount } from './DeleteAccount';
import { Devices } from './Devices';
import { SignIn } from './SignIn';
import { SessionNotice } from './SignInPrompt';
import { Team } from './Team';

declare module '../../navigation/feature' {
  interface Screens {
    signIn: object;
    account: object;
    changePassword: object;
    deleteAccount: object;
    devices: object;
    team: object;
  }
}

const pane = 'engagements';

export const account: Feature = {
  screens: {
    signIn: { path: 'sign-in', component: SignIn, pane },
    account: { path: 'settings/account', component: AccountScreen, pane },
    changePassword: { path: 'settings/account/password', component: ChangePassword, pane },
    deleteAccount: { path: 'settings/account/delete', component: DeleteAccount, pane },
    devices: { path: 'settings/devices', component: Devices, pane },
    team: { path: 'settings/team', component: Team, pane },
  },
  Provider: AccountProvider,
  Notice: SessionNotice,
  Settings: AccountSettings,
  start: { label: 'Sign in for team sync', screen: 'signIn' },
};
