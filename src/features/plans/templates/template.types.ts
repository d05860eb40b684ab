import type { NumberRange } from '../../../config/limits';
import type { Signature, TemplateId } from '../../../services/records';
import type { NumericRxParameter, RxLimits } from '../prescription/prescription.rules';

export type SignatureRole = Signature['role'];
export type ListRowValue = Record<string, string>;
export type PrefillSource = 'owner' | 'county' | 'location' | 'acres';
export type ListKind = 'crew' | 'equipment' | 'contacts' | 'steps' | 'smoke_areas' | 'checklist';
export type NumberUnit = 'acres' | 'feet' | 'mph' | 'percent' | 'chains_per_hour';

interface BaseField {
  /** A key has the same meaning and unit in every template and version. */
  key: string;
  label: string;
  isOptional?: boolean;
  help?: string;
  /** The value describes one unit, so a copy of the plan for another unit omits it. */
  isUnitSpecific?: boolean;
  /** The value is private to one client, so a copy of the plan for another client omits it. */
  isClientSpecific?: boolean;
  prefill?: PrefillSource;
}

/** `notes` is multi-line text. The others are one line. */
export type TextFormat = 'notes' | 'line' | 'name' | 'phone';

export interface TextTemplateField extends BaseField {
  /** `title` is stored in `Plan.title` instead of `Plan.fields`. */
  type: 'text' | 'title';
  format: TextFormat;
  example?: string;
}

export interface NumberTemplateField extends BaseField, NumberRange {
  type: 'number';
  unit?: NumberUnit;
  isMinExclusive?: boolean;
  isInteger?: boolean;
  /** The key of the field that holds the maximum of the range whose minimum this field holds. */
  upperBoundKey?: string;
}

export interface SelectTemplateField extends BaseField {
  type: 'select';
  /** The chosen text is the stored value, so it is readable without the template. */
  options: string[];
}

export interface ListColumn {
  key: string;
  label: string;
  format: TextFormat;
  example?: string;
}

export interface ListTemplateField extends BaseField {
  type: 'list';
  kind: ListKind;
  /** Names one row: "Contact". */
  rowLabel: string;
  columns: ListColumn[];
  defaultRows?: ListRowValue[];
}

export interface RxRangeTemplateField extends BaseField {
  type: 'rx_range';
  parameter: NumericRxParameter;
  requiredBounds: Array<keyof RxLimits>;
}

/**
 * A `date` is stored as "2027-03-01" and `directions` as "N, NW". The `rx_` types are stored in
 * the plan's prescription columns.
 */
export interface PlainTemplateField extends BaseField {
  type: 'date' | 'photo' | 'directions' | 'rx_directions' | 'rx_wind_height';
}

export type TemplateField =
  | TextTemplateField
  | NumberTemplateField
  | SelectTemplateField
  | ListTemplateField
  | RxRangeTemplateField
  | PlainTemplateField;

export interface TemplateSection {
  key: string;
  title: string;
  help: string;
  hasUnitMap?: boolean;
  fields: TemplateField[];
}

export interface PlanTemplate {
  id: TemplateId;
  version: number;
  /** "Missouri MDC" */
  name: string;
  /** The postal code of the state for which the template is suggested. */
  state: string | null;
  /** One sentence that names the content list that the template follows. */
  basis: string;
  signatureRoles: SignatureRole[];
  signatureHelp?: string;
  /** True if users refer to the sections by number. */
  hasNumberedSections?: boolean;
  sections: TemplateSection[];
}
