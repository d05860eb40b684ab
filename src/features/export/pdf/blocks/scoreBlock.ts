import { i18n } from '../../../../i18n';
import type { Audit, AuditRating } from '../../../../services/records';
import { pdfColors } from '../../../../theme/pdfColors';
import { MAX_AUDIT_SCORE, RATING_MIN_SCORES } from '../../../audits';
import type { PdfBlock, PdfCanvas } from '../PdfCanvas';
import { PAGE, TEXT_STYLES } from '../pdfStyles';

const BLOCK_HEIGHT = 58;
const SCALE = { left: PAGE.left + 165, right: PAGE.right - 5, top: 22, height: 16 };
const MARKER_RADIUS = 5;

const { green, yellow, red } = RATING_MIN_SCORES;
const BANDS: Array<[rating: AuditRating, minScore: number, maxScore: number]> = [
  ['green', green, yellow],
  ['yellow', yellow, red],
  ['red', red, MAX_AUDIT_SCORE],
];

function getScaleX(score: number): number {
  return SCALE.left + ((SCALE.right - SCALE.left) * (score - green)) / (MAX_AUDIT_SCORE - green);
}

function drawScale(canvas: PdfCanvas, score: number): void {
  const y = canvas.y + SCALE.top;
  for (const [rating, minScore, maxScore] of BANDS) {
    const x = getScaleX(minScore);
    const box = { x, y, width: getScaleX(maxScore) - x, height: SCALE.height };
    const label = { text: i18n.t(`audits:ratings.${rating}`), style: TEXT_STYLES.captionStrong };
    canvas.fillBox(box, pdfColors.ratings[rating]);
    canvas.strokeBox(box, pdfColors.text);
    canvas.drawText(label, { x: x + box.width / 2, y: y + 2.8 }, 'center');
  }
  for (const bound of [green, yellow, red, MAX_AUDIT_SCORE]) {
    const label = { text: String(bound), style: TEXT_STYLES.caption };
    canvas.drawText(label, { x: getScaleX(bound), y: y + SCALE.height + 2 }, 'center');
  }
  const x = getScaleX(score);
  const markerTop = y - 2 * MARKER_RADIUS;
  canvas.pdf.setFillColor(pdfColors.text);
  canvas.pdf.triangle(x, y - 1, x - MARKER_RADIUS, markerTop, x + MARKER_RADIUS, markerTop, 'F');
}

/** An audit's rating and score, beside a scale that marks the score. */
export function createScoreBlock({ score, rating }: Audit): PdfBlock {
  return {
    measureHeight: () => BLOCK_HEIGHT,
    drawContent(canvas) {
      const x = PAGE.left + 5;
      const scoreText = i18n.t('pdf:audit.score', { score, maxScore: MAX_AUDIT_SCORE });
      const ratingText = i18n.t(`audits:ratings.${rating}`);
      canvas.drawText({ text: ratingText, style: TEXT_STYLES.title }, { x, y: canvas.y + 9 });
      canvas.drawText({ text: scoreText, style: TEXT_STYLES.subtitle }, { x, y: canvas.y + 36 });
      drawScale(canvas, score);
      canvas.y += BLOCK_HEIGHT;
      canvas.drawRule(canvas.y);
    },
  };
}
