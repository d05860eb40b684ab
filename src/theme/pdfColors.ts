/** Colors of exported PDFs. Text colors are dark and fills are pale, so a page prints in gray. */
export const pdfColors = {
  text: '#1c1917',
  textSecondary: '#57534e',
  brand: '#9a3412',
  alert: '#991b1b',
  alertFill: '#fef2f2',
  paper: '#ffffff',
  panel: '#f5f5f4',
  rule: '#d6d3d1',
  ruleStrong: '#78716c',
  prescriptionBand: '#dbeadf',
  qrCode: '#000000',
  ratings: { green: '#86efac', yellow: '#fcd34d', red: '#f87171' },
} as const;
