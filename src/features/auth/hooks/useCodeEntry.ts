import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../../services/api/client';
import { requestCode, verifyCode } from '../../../services/api/endpoints/auth.api';
import { useRecordStore } from '../../../services/records';
import { saveSetting } from '../../../services/settings/settings.repository';
import { useSyncEngine } from '../../../services/sync';
import { useFeedback } from '../../../shared/components';
import { useAppNavigation, type RouteName } from '../../../shared/navigation/routes';
import { CODE_LENGTH, parseCode } from '../auth.form';
import { formatSignInError } from '../auth.format';
import { useCountdown } from './useCountdown';
import { useCurrentAccount } from './useSyncStatus';

const RESEND_DELAY_SECONDS = 30;
const SIGN_IN_ROUTES: RouteName[] = ['SignIn', 'SignInCode'];

interface CodeEntry {
  code: string;
  errorMessage?: string;
  isVerifying: boolean;
  resendSecondsLeft: number;
  /** Submits by itself once the code is complete. */
  changeCode(text: string): void;
  submitCode(): void;
  resendCode(): Promise<void>;
}

/** Returns to the screen that asked for sign-in, unless it showed another account's records. */
function useSignIn(email: string): (code: string) => Promise<void> {
  const apiClient = useApiClient();
  const engine = useSyncEngine();
  const store = useRecordStore();
  const navigation = useAppNavigation();
  const previousAccount = useCurrentAccount();
  return async code => {
    const credentials = await verifyCode(apiClient, email, code);
    await store.write(context => saveSetting(context, 'hasSeenWelcome', true));
    await engine.signIn(credentials);

    const { routes } = navigation.getState();
    const hasSwitchedAccount = previousAccount && previousAccount.id !== credentials.user.id;
    if (hasSwitchedAccount || routes[0]?.name === 'Welcome') {
      navigation.reset({ routes: [{ name: 'Home' }] });
    } else {
      navigation.pop(routes.filter(route => SIGN_IN_ROUTES.includes(route.name)).length);
    }
  };
}

export function useCodeEntry(email: string): CodeEntry {
  const { t } = useTranslation('auth');
  const apiClient = useApiClient();
  const { showToast } = useFeedback();
  const { secondsLeft, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const { mutate: signIn, isPending: isVerifying } = useMutation({
    mutationFn: useSignIn(email),
    onMutate: () => setErrorMessage(undefined),
    onError: error => setErrorMessage(formatSignInError(error)),
  });

  return {
    code,
    errorMessage,
    isVerifying,
    resendSecondsLeft: secondsLeft,
    changeCode(text) {
      const newCode = parseCode(text);
      if (isVerifying || newCode === code) {
        return;
      }
      setCode(newCode);
      setErrorMessage(undefined);
      if (newCode.length === CODE_LENGTH) {
        signIn(newCode);
      }
    },
    submitCode: () =>
      code.length === CODE_LENGTH ? signIn(code) : setErrorMessage(t('errors.incompleteCode')),
    async resendCode() {
      try {
        await requestCode(apiClient, email);
        setCode('');
        setErrorMessage(undefined);
        restartCountdown();
        showToast({ message: t('code.resent') });
      } catch (error) {
        setErrorMessage(formatSignInError(error));
      }
    },
  };
}
