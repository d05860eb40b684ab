import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRecordStore } from '../../../services/records';
import { useClock } from '../../../shared/utils/clock';
import { useCurrentAccount } from '../../auth';
import { startBackgroundIdentification } from '../backgroundIdentification';
import { useIdentificationService } from '../hooks/useIdentificationService';

/** Identifies the "Identify later" entries while the user is signed in and online. Mount it once. */
export function BackgroundIdentification(): null {
  const store = useRecordStore();
  const clock = useClock();
  const queryClient = useQueryClient();
  const accountId = useCurrentAccount()?.id;
  const { availability, getQueryOptions } = useIdentificationService();

  useEffect(() => {
    const abortController = new AbortController();
    if (availability === 'available') {
      startBackgroundIdentification({
        store,
        clock,
        signal: abortController.signal,
        fetchSuggestions: request => queryClient.fetchQuery(getQueryOptions(request)),
      });
    }
    return () => abortController.abort();
  }, [accountId, availability, clock, getQueryOptions, queryClient, store]);

  return null;
}
