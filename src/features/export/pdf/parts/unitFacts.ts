import { i18n } from '../../../../i18n';
import type { UnitSnapshot } from '../../../../services/records';
import { formatCoordinates } from '../../../../shared/utils/coordinates.utils';
import { formatAcres } from '../../../../shared/utils/format.utils';
import { formatUnitLocation } from '../../../units';
import type { LabeledText } from '../blocks/tableBlocks';

/** An absent value reads "Not recorded". */
export function createFact(label: string, value: string | null | undefined): LabeledText {
  return { label, value: value || i18n.t('pdf:notRecorded') };
}

export function listUnitFacts(unit: UnitSnapshot): LabeledText[] {
  return [
    createFact(i18n.t('pdf:unit.name'), unit.name),
    createFact(i18n.t('pdf:unit.location'), formatUnitLocation(unit)),
    createFact(i18n.t('units:client'), unit.clientName),
    createFact(i18n.t('pdf:unit.size'), formatAcres(unit.acres)),
    createFact(i18n.t('units:centerPoint'), formatCoordinates(unit)),
  ];
}
