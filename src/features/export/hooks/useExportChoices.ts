import { useState } from 'react';
import type { ExportScope } from '../../../shared/navigation/routes';
import type { ExportFormat } from '../export.types';
import type { ExportSummary } from '../scope.repository';

export interface ExportChoices {
  summary: ExportSummary;
  /** A unit or client export is never empty: it has the units themselves. */
  isEmpty: boolean;
  formats: ExportFormat[];
  format: ExportFormat;
  setScopeKind(kind: ExportScope['kind']): void;
  setFormat(format: ExportFormat): void;
}

/** Holds the selected scope and format. `summaries` has at least the initial scope. */
export function useExportChoices(
  summaries: ExportSummary[],
  initialKind: ExportScope['kind'],
): ExportChoices {
  const [scopeKind, setScopeKind] = useState(initialKind);
  const [format, setFormat] = useState<ExportFormat>('pdf');
  // Sync can remove the selected option, for example by clearing the unit's client.
  const summary =
    summaries.find(({ scope }) => scope.kind === scopeKind) ?? (summaries[0] as ExportSummary);
  const formats: ExportFormat[] =
    summary.lockedRecordCount > 0 ? ['pdf', 'csv', 'json'] : ['pdf', 'csv'];
  return {
    summary,
    isEmpty: summary.scope.kind === 'stewardship' && summary.rowCounts.length === 0,
    formats,
    format: formats.includes(format) ? format : 'pdf',
    setScopeKind,
    setFormat,
  };
}
