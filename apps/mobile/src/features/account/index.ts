export { useSession } from '../../state/team';
export { useAccount, useConnection } from './AccountProvider';
export { useOnline } from './online';
export { PasswordField } from './PasswordField';
