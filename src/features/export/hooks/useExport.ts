import { useEffect, useRef, useState } from 'react';
import { useApiClient } from '../../../services/api/client';
import { useRecordStore } from '../../../services/records';
import type { ExportScope } from '../../../shared/navigation/routes';
import { usePlatform } from '../../../shared/platform/usePlatform';
import { useUnitPreferences } from '../../../shared/preferences/unitPreferences';
import { useClock } from '../../../shared/utils/clock';
import { UserFacingError } from '../../../shared/utils/errors';
import { createExport, type ExportResult } from '../createExport';
import type { ExportFormat } from '../export.types';

export type ExportState =
  | { status: 'idle' }
  | { status: 'running'; fraction: number }
  | { status: 'ready'; result: ExportResult }
  /** `reason` is null for an unexpected failure. */
  | { status: 'failed'; reason: string | null };

export interface ExportControls {
  state: ExportState;
  /** Writes the files, and opens the share sheet unless the user must first see a problem. */
  shareExport(scope: ExportScope, format: ExportFormat): Promise<void>;
  /** Cancels a running export, and clears the last result. */
  resetExport(): void;
}

export function useExport(): ExportControls {
  const { database } = useRecordStore();
  const { files, shareSheet } = usePlatform();
  const apiUrl = useApiClient().defaults.baseURL ?? '';
  const preferences = useUnitPreferences();
  const clock = useClock();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  // The share sheet must not open over another screen.
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function shareExport(scope: ExportScope, format: ExportFormat): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    try {
      const result = await createExport({
        scope,
        format,
        database,
        files,
        shareSheet,
        apiUrl,
        preferences,
        signal,
        exportedAt: clock.now(),
        onProgress: fraction => setState({ status: 'running', fraction }),
      });
      setState({ status: 'ready', result });
      if (result.problems.length === 0) {
        await shareSheet.shareFiles(result.stagedFiles);
      }
    } catch (error) {
      if (error instanceof UserFacingError) {
        setState({ status: 'failed', reason: error.message });
      } else if (!signal.aborted) {
        console.error(error);
        setState({ status: 'failed', reason: null });
      }
    }
  }

  function resetExport(): void {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, shareExport, resetExport };
}
