import { i18n } from '../../../../i18n';
import { pdfColors } from '../../../../theme/pdfColors';
import type { ChartPanel } from '../../../burns';
import type { Box, PdfBlock, PdfCanvas } from '../PdfCanvas';
import { BLOCK_GAP, CONTENT_WIDTH, PAGE, TEXT_STYLES } from '../pdfStyles';

const PLOT_MARGIN = { top: 22, bottom: 20, left: 26 };
export const PLOT_SIZE = { width: CONTENT_WIDTH - PLOT_MARGIN.left, height: 76 };
const PANEL_HEIGHT = PLOT_MARGIN.top + PLOT_SIZE.height + PLOT_MARGIN.bottom;
const TICK_LENGTH = 3;
const DOT_RADIUS = 2;
const TRIANGLE_RADIUS = 4.5;

function drawAxes(canvas: PdfCanvas, plot: Box, { xTicks, yTicks }: ChartPanel): void {
  const style = TEXT_STYLES.caption;
  const bottom = plot.y + plot.height;
  canvas.strokeBox(plot, pdfColors.ruleStrong);
  for (const { y: offset, label: text } of yTicks) {
    const y = plot.y + offset;
    canvas.drawLine({ x: plot.x - TICK_LENGTH, y }, { x: plot.x, y }, pdfColors.ruleStrong);
    canvas.drawText({ text, style }, { x: plot.x - 2 * TICK_LENGTH, y: y - 5.3 }, 'right');
  }
  for (const { x: offset, label: text } of xTicks) {
    const x = plot.x + offset;
    const maxLabelX = PAGE.right - canvas.measureTextWidth({ text, style }) / 2;
    canvas.drawLine({ x, y: bottom }, { x, y: bottom + TICK_LENGTH }, pdfColors.ruleStrong);
    canvas.drawText({ text, style }, { x: Math.min(x, maxLabelX), y: bottom + 4 }, 'center');
  }
}

function drawBand(canvas: PdfCanvas, plot: Box, band: NonNullable<ChartPanel['band']>): void {
  const top = plot.y + band.y;
  canvas.fillBox({ ...plot, y: top, height: band.height }, pdfColors.prescriptionBand);
  canvas.pdf.setLineDashPattern([3, 2], 0);
  for (const y of [top, top + band.height]) {
    canvas.drawLine({ x: plot.x, y }, { x: plot.x + plot.width, y }, pdfColors.ruleStrong);
  }
  canvas.pdf.setLineDashPattern([], 0);
}

function drawSeries({ pdf }: PdfCanvas, plot: Box, panel: ChartPanel): void {
  const points = panel.points.map(point => ({
    ...point,
    x: plot.x + point.x,
    y: plot.y + point.y,
  }));
  pdf.setDrawColor(pdfColors.text).setLineWidth(1).setLineJoin('round');
  pdf.path(points.map(({ x, y }, index) => ({ op: index === 0 ? 'm' : 'l', c: [x, y] }))).stroke();
  for (const { x, y, isOutOfRange } of points) {
    if (isOutOfRange) {
      const baseY = y + TRIANGLE_RADIUS * 0.7;
      pdf.setFillColor(pdfColors.alert);
      pdf.triangle(
        x,
        y - TRIANGLE_RADIUS,
        x - TRIANGLE_RADIUS,
        baseY,
        x + TRIANGLE_RADIUS,
        baseY,
        'F',
      );
    } else {
      pdf.setFillColor(pdfColors.text).circle(x, y, DOT_RADIUS, 'F');
    }
  }
}

function drawPanel(canvas: PdfCanvas, panel: ChartPanel): void {
  const { y } = canvas;
  const plot = { ...PLOT_SIZE, x: PAGE.left + PLOT_MARGIN.left, y: y + PLOT_MARGIN.top };
  canvas.drawText({ text: panel.title, style: TEXT_STYLES.strong }, { x: plot.x, y: y + 6 });
  if (panel.band && panel.rangeLabel) {
    const text = i18n.t('pdf:burn.chart.prescribed', { range: panel.rangeLabel });
    canvas.drawText({ text, style: TEXT_STYLES.secondary }, { x: PAGE.right, y: y + 6 }, 'right');
    drawBand(canvas, plot, panel.band);
  }
  drawAxes(canvas, plot, panel);
  drawSeries(canvas, plot, panel);
  canvas.y += PANEL_HEIGHT;
}

/** Stacks panels that were laid out for `PLOT_SIZE` on one page. */
export function createChart(panels: ChartPanel[]): PdfBlock {
  return {
    measureHeight: () => panels.length * PANEL_HEIGHT,
    drawContent(canvas) {
      panels.forEach(panel => drawPanel(canvas, panel));
      canvas.y += BLOCK_GAP;
    },
  };
}
