import type { ReactElement } from 'react';
import { RootNavigator } from './src/app/navigation/RootNavigator';
import { AppProviders, type AppDependencies } from './src/app/providers/AppProviders';

export function App(dependencies: AppDependencies): ReactElement {
  return (
    <AppProviders {...dependencies}>
      <RootNavigator />
    </AppProviders>
  );
}
