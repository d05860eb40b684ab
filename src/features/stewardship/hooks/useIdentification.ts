import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getApiErrorCode } from '../../../services/api/client';
import type { SpeciesEntry } from '../../../services/records';
import {
  getConfidentSuggestions,
  hasSamePhotoAndCategory,
  type Identification,
  type IdentificationRequest,
} from '../species.rules';
import {
  useIdentificationService,
  type IdentificationAvailability,
} from './useIdentificationService';

export type IdentificationState =
  | IdentificationAvailability
  | 'no_photo'
  | 'identifying'
  | 'matched'
  | 'no_match'
  | 'model_unavailable'
  | 'failed';

export interface IdentificationProgress {
  state: IdentificationState;
  result: Identification | null;
  startIdentification(): void;
}

function getPendingState(
  query: UseQueryResult,
  availability: IdentificationAvailability,
): IdentificationState {
  if (availability !== 'available') {
    return availability;
  }
  if (query.isFetching) {
    return 'identifying';
  }
  if (query.isError) {
    return getApiErrorCode(query.error) === 'model_unavailable' ? 'model_unavailable' : 'failed';
  }
  return 'available';
}

/** Tracks the identification of `request`, which is null without a photo. */
export function useIdentification(
  request: IdentificationRequest | null,
  entry: SpeciesEntry | null,
): IdentificationProgress {
  const { availability, getQueryOptions } = useIdentificationService();
  const query = useQuery({ ...getQueryOptions(request), enabled: false });
  const storedSuggestions =
    request && entry && hasSamePhotoAndCategory(entry, request) ? entry.aiSuggestions : null;
  const suggestions = storedSuggestions ?? query.data;

  function getState(): IdentificationState {
    if (suggestions) {
      return getConfidentSuggestions(suggestions).length > 0 ? 'matched' : 'no_match';
    }
    return request ? getPendingState(query, availability) : 'no_photo';
  }

  return {
    state: getState(),
    result: request && suggestions ? { ...request, suggestions } : null,
    // It returns no promise, so that the same button can save while the request is in progress.
    startIdentification() {
      query.refetch({ cancelRefetch: false });
    },
  };
}
