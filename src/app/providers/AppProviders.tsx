import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { BackgroundIdentification } from '../../features/stewardship';
import { i18n } from '../../i18n';
import { ApiClientContext, type ApiClient } from '../../services/api/client';
import { FeedbackProvider } from '../../shared/components';
import type { PlatformServices } from '../../shared/platform/platformServices';
import { PlatformContext } from '../../shared/platform/usePlatform';
import { ClockContext, type Clock } from '../../shared/utils/clock';
import { darkTheme, lightTheme, ThemeContext } from '../../theme';
import { CrashScreen } from '../FailureScreens';
import { DatabaseProvider } from './DatabaseProvider';
import { PreferencesProvider } from './PreferencesProvider';
import { QueryProvider } from './QueryProvider';
import { SyncProvider } from './SyncProvider';

/** Everything that differs between the phone, the preview and the tests. */
export interface AppDependencies {
  services: PlatformServices;
  apiClient: ApiClient;
  clock: Clock;
}

type AppProvidersProps = AppDependencies & { children: ReactNode };

function DependencyProviders({
  services,
  apiClient,
  clock,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <PlatformContext value={services}>
      <ApiClientContext value={apiClient}>
        <ClockContext value={clock}>{children}</ClockContext>
      </ApiClientContext>
    </PlatformContext>
  );
}

function InterfaceProviders({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <FeedbackProvider>
              <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
            </FeedbackProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeContext>
    </I18nextProvider>
  );
}

export function AppProviders({ children, ...dependencies }: AppProvidersProps): ReactElement {
  return (
    <DependencyProviders {...dependencies}>
      <InterfaceProviders>
        <DatabaseProvider>
          <QueryProvider>
            <PreferencesProvider>
              <SyncProvider>
                <BackgroundIdentification />
                {children}
              </SyncProvider>
            </PreferencesProvider>
          </QueryProvider>
        </DatabaseProvider>
      </InterfaceProviders>
    </DependencyProviders>
  );
}
