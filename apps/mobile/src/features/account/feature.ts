import type { Feature } from '../../navigation/feature';
import { AccountProvider } from './AccountProvider';

export const account: Feature = { Provider: AccountProvider };
