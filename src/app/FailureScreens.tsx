import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { EmptyState, Footnote, Screen, ScrollBody } from '../shared/components';
import { useTheme } from '../theme';

interface FailureProps {
  error: unknown;
  onRetry(): unknown;
}

function FailureScreen({
  kind,
  error,
  onRetry,
}: FailureProps & { kind: 'crash' | 'database' }): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  return (
    <Screen>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ScrollBody>
        <EmptyState
          icon="warning"
          tone="red"
          title={t(`errors.${kind}Title`)}
          message={t(`errors.${kind}Message`)}
          action={{ label: t('tryAgain'), icon: 'refresh', onPress: onRetry }}
        />
        <Footnote>{String(error)}</Footnote>
      </ScrollBody>
    </Screen>
  );
}

export function DatabaseFailureScreen(props: FailureProps): ReactElement {
  return <FailureScreen kind="database" {...props} />;
}

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return <FailureScreen kind="crash" error={error} onRetry={resetErrorBoundary} />;
}
