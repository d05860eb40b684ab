import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { openDatabase } from '../../services/database/openDatabase';
import { createRecordStore, RecordStoreContext, type RecordStore } from '../../services/records';
import { usePlatform } from '../../shared/platform/usePlatform';
import { useClock } from '../../shared/utils/clock';
import { DatabaseFailureScreen } from '../FailureScreens';
import { LaunchScreen } from '../LaunchScreen';

type DatabaseState =
  | { status: 'opening' }
  | { status: 'open'; store: RecordStore }
  | { status: 'failed'; error: unknown };

/** Renders `children` once the database is open. A failure is reported; the file is never recreated. */
export function DatabaseProvider({ children }: { children: ReactNode }): ReactElement {
  const { sqlite } = usePlatform();
  const clock = useClock();
  const [state, setState] = useState<DatabaseState>({ status: 'opening' });
  const [attemptNumber, setAttemptNumber] = useState(1);

  useEffect(() => {
    const pendingDatabase = openDatabase(sqlite).then(
      database => {
        setState({ status: 'open', store: createRecordStore(database, clock) });
        return database;
      },
      (error: unknown) => {
        setState({ status: 'failed', error });
        return null;
      },
    );
    return () => {
      pendingDatabase.then(database => database?.destroy());
    };
  }, [sqlite, clock, attemptNumber]);

  function retryOpening(): void {
    setState({ status: 'opening' });
    setAttemptNumber(attemptNumber + 1);
  }

  switch (state.status) {
    case 'opening':
      return <LaunchScreen />;
    case 'failed':
      return <DatabaseFailureScreen error={state.error} onRetry={retryOpening} />;
    case 'open':
      return <RecordStoreContext value={state.store}>{children}</RecordStoreContext>;
  }
}
