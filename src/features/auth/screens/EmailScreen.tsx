import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../../services/api/client';
import { requestCode } from '../../../services/api/endpoints/auth.api';
import {
  ActionBar,
  FormTextField,
  Notice,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '../../../shared/components';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useIsOnline } from '../../../shared/platform/usePlatform';
import { emailFormSchema } from '../auth.form';
import { formatSignInError } from '../auth.format';
import { SignInIntro } from '../components/SignInIntro';
import { useCurrentAccount } from '../hooks/useSyncStatus';

export function EmailScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const apiClient = useApiClient();
  const account = useCurrentAccount();
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: account?.email ?? '' },
  });
  const { isDirty } = form.formState;
  const { runAction: sendCode, isRunning: isSending } = useAsyncAction(
    form.handleSubmit(({ email }) =>
      requestCode(apiClient, email).then(
        () => navigation.isFocused() && navigation.navigate('SignInCode', { email }),
        error => form.setError('email', { message: formatSignInError(error) }),
      ),
    ),
  );

  return (
    <Screen>
      <ScreenHeader title={t('signIn')} />
      <ScrollBody isForm>
        <SignInIntro
          icon="cloud-done"
          title={t(account ? 'expired.title' : 'email.title')}
          message={t(account ? 'expired.message' : 'email.message')}
        />
        <FormTextField
          control={form.control}
          name="email"
          label={t('email.label')}
          hint={t('email.hint')}
          placeholder={t('email.placeholder')}
          icon="mail-outline"
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          keyboardType="email-address"
          returnKeyType="send"
          onSubmitEditing={sendCode}
        />
        {account && isDirty && (
          <Notice
            tone="blue"
            icon="information-circle"
            message={t('email.otherAccount', { email: account.email })}
          />
        )}
        {!isOnline && (
          <Notice
            icon="cloud-offline"
            title={t('email.offlineTitle')}
            message={t('email.offlineMessage')}
          />
        )}
      </ScrollBody>
      <ActionBar
        primary={{ label: t(isSending ? 'email.sending' : 'email.send'), onPress: sendCode }}
      />
    </Screen>
  );
}
