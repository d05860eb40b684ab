import { CodeScreen } from './screens/CodeScreen';
import { EmailScreen } from './screens/EmailScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

export { SignInAgainNotice } from './components/SignInAgainNotice';
export { SyncBadge } from './components/SyncBadge';
export { SyncBanners } from './components/SyncBanners';
export {
  useCurrentAccount,
  useIsRestoring,
  useSyncNow,
  useSyncStatus,
} from './hooks/useSyncStatus';

export const authScreens = { Welcome: WelcomeScreen, SignIn: EmailScreen, SignInCode: CodeScreen };
