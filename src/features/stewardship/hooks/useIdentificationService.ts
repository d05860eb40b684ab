import { skipToken, type QueryKey, type SkipToken } from '@tanstack/react-query';
import { useCallback } from 'react';
import { getApiErrorCode, useApiClient } from '../../../services/api/client';
import { fetchSpeciesSuggestions } from '../../../services/api/endpoints/identify.api';
import { getPhotoPath } from '../../../services/photos/importPhoto';
import { findRecord, useRecordStore, type SpeciesSuggestion } from '../../../services/records';
import { useSyncActivity, useSyncEngine } from '../../../services/sync';
import { useIsOnline } from '../../../shared/platform/usePlatform';
import { useCurrentAccount } from '../../auth';
import type { IdentificationRequest } from '../species.rules';

export type IdentificationAvailability = 'available' | 'signed_out' | 'offline';

interface SuggestionQueryOptions {
  queryKey: QueryKey;
  queryFn: (() => Promise<SpeciesSuggestion[]>) | SkipToken;
  staleTime: number;
}

interface IdentificationService {
  availability: IdentificationAvailability;
  /** The request is the query key, so a reply never reaches another photo or category. */
  getQueryOptions(request: IdentificationRequest | null): SuggestionQueryOptions;
}

function useAvailability(): IdentificationAvailability {
  const account = useCurrentAccount();
  const syncActivity = useSyncActivity();
  const isOnline = useIsOnline();
  if (!account || syncActivity === 'unauthorized') {
    return 'signed_out';
  }
  return isOnline ? 'available' : 'offline';
}

/** The editor and the background task share these queries, and so each request and its result. */
export function useIdentificationService(): IdentificationService {
  const apiClient = useApiClient();
  const engine = useSyncEngine();
  const { database } = useRecordStore();

  const getQueryOptions = useCallback(
    (request: IdentificationRequest | null): SuggestionQueryOptions => {
      async function identifyPhoto({
        photoId,
        category,
      }: IdentificationRequest): Promise<SpeciesSuggestion[]> {
        const storedPhoto = await findRecord(database, 'photos', photoId);
        await engine.uploadPhotoNow(
          storedPhoto ?? { id: photoId, localUri: getPhotoPath(photoId) },
        );
        return fetchSpeciesSuggestions(apiClient, { photoId, category }).catch(error => {
          if (getApiErrorCode(error) === 'unauthorized') {
            // The sync gets the same 401, which makes the whole app ask for sign-in.
            engine.syncNow();
          }
          throw error;
        });
      }

      return {
        queryKey: ['identification', request],
        queryFn: request ? () => identifyPhoto(request) : skipToken,
        staleTime: Infinity,
      };
    },
    [apiClient, database, engine],
  );

  return { availability: useAvailability(), getQueryOptions };
}
