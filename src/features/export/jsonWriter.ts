import { i18n } from '../../i18n';
import { serializeDigestContent } from '../../services/records';
import { formatShortFingerprint } from '../../shared/utils/format.utils';
import type { ExportWriter, WriterContext } from './exportWriter';

/** Writes the exact hashed text of each locked record, so that the file's SHA-256 is its digest. */
export function createJsonWriter({ saveFile, reportProgress }: WriterContext): ExportWriter {
  return {
    async writeUnit({ unit, plans, audits, burns, digestChecks }) {
      const records = [
        ...burns.map(({ burn }) => ['burn', burn] as const),
        ...plans.map(plan => ['plan', plan] as const),
        ...audits.map(audit => ['audit', audit] as const),
      ];
      for (const [index, [kind, { id, digest }]] of records.entries()) {
        const content = digestChecks.get(id)?.content;
        if (digest && content) {
          const label = i18n.t(`exporting:documents.${kind}`);
          const description = `${label} ${formatShortFingerprint(digest)}`;
          await saveFile(unit.name, description, serializeDigestContent(content));
        }
        await reportProgress(index / records.length);
      }
    },
  };
}
