import type { Database, Plan } from '../../services/records';
import { getPlanTemplate, listTemplateFields } from '../plans';
import { belongsToClient, getClientNames, listClientNames } from '../units';
import type { ExportSelection } from './export.types';

const SNAPSHOT_TABLES = ['plans', 'audits', 'burns'] as const;

/** Returns the value of the field that a new Draft copies from its unit's `clientName`. */
function getLandownerName(draft: Plan): string | null {
  const field = listTemplateFields(getPlanTemplate(draft)).find(
    ({ prefill }) => prefill === 'owner',
  );
  const value = field && draft.fields[field.key];
  return typeof value === 'string' ? value : null;
}

async function listDraftsOfClients(
  database: Database,
  unitIds: string[],
  clientNames: string[],
): Promise<Plan[]> {
  const drafts = await database
    .selectFrom('plans')
    .selectAll()
    .where('unitId', 'in', unitIds)
    .where('status', '=', 'draft')
    .where('deleted', '=', false)
    .execute();
  return drafts.filter(draft => {
    const landowner = { clientName: getLandownerName(draft) };
    return clientNames.some(clientName => belongsToClient(landowner, clientName));
  });
}

/**
 * Lists the records of `unitIds` that name a client other than `clientName`, as those of a
 * reassigned unit do. A Draft has no `unitSnapshot`, and its landowner is free text, so it is listed
 * only if that text is the name of a known client.
 */
export async function listOtherClientRecords(
  database: Database,
  unitIds: string[],
  clientName: string,
): Promise<ExportSelection['excludedRecords']> {
  const isOtherClient = (name: string | null = null): boolean =>
    name !== null && !belongsToClient({ clientName: name }, clientName);
  const recordsByTable = await Promise.all(
    SNAPSHOT_TABLES.map(table =>
      database
        .selectFrom(table)
        .select(['id', 'unitId', 'unitSnapshot'])
        .where('unitId', 'in', unitIds)
        .where('deleted', '=', false)
        .execute(),
    ),
  );
  const records = recordsByTable
    .flat()
    .filter(record => isOtherClient(record.unitSnapshot?.clientName));
  const otherClientNames = [
    ...getClientNames(records.flatMap(record => record.unitSnapshot ?? [])),
    ...(await listClientNames(database)).filter(isOtherClient),
  ];
  return [...records, ...(await listDraftsOfClients(database, unitIds, otherClientNames))];
}
