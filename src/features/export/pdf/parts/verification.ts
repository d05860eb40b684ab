import { i18n } from '../../../../i18n';
import { formatDateTime } from '../../../../shared/utils/date.utils';
import { joinDetails } from '../../../../shared/utils/text.utils';
import type { LockableRecord } from '../../export.types';
import { createQrCodePanel } from '../blocks/qrCodePanel';
import { createParagraph, createWarning, type PdfSection } from '../blocks/textBlocks';
import type { PdfBlock } from '../PdfCanvas';
import { TEXT_STYLES } from '../pdfStyles';
import type { PartContext } from './partContext';

const t = i18n.getFixedT(null, 'pdf', 'verification');

const NOTE_STYLE = { ...TEXT_STYLES.caption, fontSize: 7.2 };

/** Returns a warning if the record's digest check failed. `recordLabel` names another part's record. */
export function createDigestWarnings(
  { records }: PartContext,
  record: LockableRecord | null,
  recordLabel?: string,
): PdfBlock[] {
  const status = record && records.digestChecks.get(record.id)?.status;
  if (!status || status === 'match') {
    return [];
  }
  const title = joinDetails([i18n.t(`exporting:digestStatuses.${status}`), recordLabel]);
  return [createWarning(title, t(`explanations.${status}`))];
}

export function createVerificationSection(
  { records, apiUrl, timeZone }: PartContext,
  { id, digest, digestReceivedAt }: LockableRecord,
): PdfSection {
  const status = records.digestChecks.get(id)?.status;
  if (!digest || !status) {
    return { title: t('title'), blocks: [createParagraph(t('noFingerprint'))] };
  }
  const { alert, body, caption, strong } = TEXT_STYLES;
  const url = `${apiUrl.replace(/\/+$/, '')}/verify/${digest}`;
  const result = `${i18n.t(`exporting:digestStatuses.${status}`)}. ${t(`explanations.${status}`)}`;
  const receipt = digestReceivedAt
    ? t('receipt', { time: formatDateTime(digestReceivedAt, timeZone) })
    : t('noReceipt');
  const panel = createQrCodePanel(url, [
    [
      { text: t('fingerprint'), style: caption },
      { text: digest, style: strong },
    ],
    [
      { text: result, style: status === 'match' ? body : alert },
      { text: receipt, style: body },
    ],
    [
      { text: t('meaning'), style: NOTE_STYLE },
      { text: url, style: NOTE_STYLE },
    ],
  ]);
  return { title: t('title'), blocks: [panel] };
}
