import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { PREVIEW_STATUS_PATH, type PreviewStatus } from '../previewStatus';

const POLL_INTERVAL_MS = 1000;

export function ServerStatus(): ReactElement | null {
  const { data: status } = useQuery({
    queryKey: ['status'],
    queryFn: async (): Promise<PreviewStatus> => (await fetch(PREVIEW_STATUS_PATH)).json(),
    refetchInterval: POLL_INTERVAL_MS,
    networkMode: 'always',
  });
  if (!status) {
    return null;
  }
  if (!status.hasDatabase) {
    return <p>Not started, because PostgreSQL is unreachable. The app runs local-only.</p>;
  }
  return (
    <>
      <p>
        {status.isServerRunning
          ? 'Running.'
          : 'Not answering yet. Its first build takes a few minutes.'}
      </p>
      <h2>Species identification</h2>
      <p>
        {status.hasSpeciesModels
          ? 'The real models run on the server.'
          : 'The models are missing, so a fake gives the same suggestions for every photo.'}
      </p>
      <h2>Last sign-in code</h2>
      {status.lastSignIn && <output>{status.lastSignIn.code}</output>}
      <p>
        {status.lastSignIn?.email ?? 'Sign in with any email address, and its code appears here.'}
      </p>
    </>
  );
}
