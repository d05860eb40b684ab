import type { UseQueryResult } from '@tanstack/react-query';
import { RECORD_TABLES, useRecordQuery, type Database, type Unit } from '../../../services/records';
import type { ExportScope } from '../../../shared/navigation/routes';
import { resolveScope, summarizeScope, type ExportSummary } from '../scope.repository';

/** Lists the scopes that the screen offers when it opens with `initialScope`, narrowest first. */
function listRelatedScopes(initialScope: ExportScope, unit: Unit): ExportScope[] {
  if (initialScope.kind === 'client') {
    return [initialScope];
  }
  const { id: unitId, clientName } = unit;
  return [
    ...('unitId' in initialScope ? [] : [initialScope]),
    { kind: 'stewardship', unitId },
    { kind: 'unit', unitId },
    ...(clientName ? [{ kind: 'client', clientName } as const] : []),
  ];
}

async function readScopeOptions(
  database: Database,
  initialScope: ExportScope,
): Promise<ExportSummary[] | null> {
  const unit = (await resolveScope(database, initialScope))?.units[0];
  if (!unit) {
    return null;
  }
  const scopes = listRelatedScopes(initialScope, unit);
  const summaries = await Promise.all(scopes.map(scope => summarizeScope(database, scope)));
  return summaries.filter(summary => summary !== null);
}

/** The data is null if the record, unit or client of `initialScope` no longer exists. */
export function useScopeOptions(initialScope: ExportScope): UseQueryResult<ExportSummary[] | null> {
  return useRecordQuery({
    queryKey: ['exportScopes', initialScope],
    tables: [...RECORD_TABLES, 'accounts'],
    read: database => readScopeOptions(database, initialScope),
  });
}
