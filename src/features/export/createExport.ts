import { i18n } from '../../i18n';
import type { Database } from '../../services/records';
import type { SharedFile, ShareSheet, StagedFile } from '../../shared/platform/platformServices';
import { UserFacingError } from '../../shared/utils/errors';
import { checkRecords, listProblems } from './checkRecords';
import { createCsvWriter } from './csv/csvWriter';
import { readUnitRecords } from './export.repository';
import type { ExportFormat, ProblemKind } from './export.types';
import type { ExportOptions, ExportWriter, WriterContext } from './exportWriter';
import { createFileNamer } from './fileNames';
import { createJsonWriter } from './jsonWriter';
import { createPdfWriter } from './pdf/pdfWriter';
import { resolveScope } from './scope.repository';

export interface ExportRequest extends ExportOptions {
  format: ExportFormat;
  database: Database;
  shareSheet: Pick<ShareSheet, 'stageFile'>;
  /** Once it is aborted, the export rejects at its next step. */
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface ExportResult {
  stagedFiles: Array<StagedFile & { subject: string; description: string }>;
  problems: ProblemKind[];
}

const FILE_TYPES: Record<ExportFormat, Pick<SharedFile, 'mimeType' | 'encoding'>> = {
  pdf: { mimeType: 'application/pdf', encoding: 'base64' },
  csv: { mimeType: 'text/csv', encoding: 'utf8' },
  json: { mimeType: 'application/json', encoding: 'utf8' },
};

/** A timer costs a frame on the phone, so the export yields only after this much work. */
const YIELD_INTERVAL_MS = 50;

// Each writer is referenced only here, so Metro's inline requires load jsPDF at the first PDF.
function createWriter(format: ExportFormat, context: WriterContext): ExportWriter {
  switch (format) {
    case 'pdf':
      return createPdfWriter(context);
    case 'csv':
      return createCsvWriter(context);
    case 'json':
      return createJsonWriter(context);
  }
}

function createProgressReporter({
  signal,
  onProgress,
}: ExportRequest): (fraction: number) => Promise<void> {
  let lastYieldMs = -Infinity;
  return async fraction => {
    if (!signal.aborted && Date.now() - lastYieldMs >= YIELD_INTERVAL_MS) {
      onProgress(fraction);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      lastYieldMs = Date.now();
    }
    if (signal.aborted) {
      throw new Error('signal was aborted before the export finished');
    }
  };
}

/** Writes the files of `request.scope`, one unit at a time, ready for `ShareSheet.shareFiles`. */
export async function createExport(request: ExportRequest): Promise<ExportResult> {
  const { database, files, format, scope, shareSheet } = request;
  const selection = await resolveScope(database, scope);
  if (!selection?.units.length) {
    throw new UserFacingError(i18n.t('errors.missingMessage'));
  }
  const result: ExportResult = { stagedFiles: [], problems: [] };
  const createFileName = createFileNamer();
  const reportTotalProgress = createProgressReporter(request);
  let finishedUnitCount = 0;

  const reportProgress = (unitFraction: number): Promise<void> =>
    reportTotalProgress((finishedUnitCount + unitFraction) / selection.units.length);

  async function saveFile(subject: string, description: string, content: string): Promise<void> {
    const name = createFileName(subject, description, format);
    const stagedFile = await shareSheet.stageFile({ ...FILE_TYPES[format], name, content });
    result.stagedFiles.push({ ...stagedFile, subject, description });
  }

  await reportProgress(0);
  const writer = createWriter(format, { ...request, saveFile, reportProgress });
  for (const unit of selection.units) {
    const unitRecords = await readUnitRecords(database, selection, unit);
    const records = await checkRecords(unitRecords, files, () => reportProgress(0));
    result.problems.push(...listProblems(records));
    await writer.writeUnit(records);
    finishedUnitCount += 1;
  }
  await writer.finishExport?.();
  await reportTotalProgress(1);
  if (result.stagedFiles.length === 0) {
    throw new UserFacingError(i18n.t('exporting:failure.notRestored'));
  }
  return result;
}
