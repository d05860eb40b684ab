import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ActionBar,
  Button,
  Footnote,
  Screen,
  ScreenHeader,
  ScrollBody,
  TextField,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { spacing, typography } from '../../../theme';
import { SignInIntro } from '../components/SignInIntro';
import { useCodeEntry } from '../hooks/useCodeEntry';

export function CodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  const { t } = useTranslation('auth');
  const { email } = route.params;
  const entry = useCodeEntry(email);
  return (
    <Screen>
      <ScreenHeader title={t('signIn')} />
      <ScrollBody isForm>
        <SignInIntro
          icon="mail-unread"
          title={t('code.title')}
          message={t('code.message', { email })}
        />
        <TextField
          label={t('code.label')}
          hint={t('code.hint')}
          error={entry.errorMessage}
          value={entry.code}
          onChangeText={entry.changeCode}
          autoFocus
          selectTextOnFocus
          autoComplete="one-time-code"
          keyboardType="number-pad"
          style={styles.code}
        />
        {entry.resendSecondsLeft > 0 ? (
          <Footnote>{t('code.resendIn', { seconds: entry.resendSecondsLeft })}</Footnote>
        ) : (
          <Button
            variant="secondary"
            isCompact
            icon="refresh"
            label={t('code.resend')}
            onPress={entry.resendCode}
          />
        )}
      </ScrollBody>
      <ActionBar
        primary={{
          label: t(entry.isVerifying ? 'code.verifying' : 'signIn'),
          isDisabled: entry.isVerifying,
          onPress: entry.submitCode,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { ...typography.display, letterSpacing: spacing.sm, textAlign: 'center' },
});
