import { AUDIT_FACTORS } from '../src/features/audits/audits.rules';
import { openUnitTab, tapControl } from './renderApp';

const LEVEL_LABELS = { 1: /^Low:/, 2: /^Moderate:/, 3: /^High:/ };

/** From the home screen, answers the seven steps and stops on the result. */
export async function answerAudit(factors) {
  await openUnitTab('Audits');
  await tapControl('New audit');
  for (const factor of AUDIT_FACTORS) {
    await tapControl(LEVEL_LABELS[factors[factor]], 'radio');
    await tapControl(/^(Next|See result)$/);
  }
}
