export {
  formatDirections,
  formatDistinctValues,
  formatParameterLabel,
  formatPrescriptionRows,
  formatRange,
  formatShortRange,
  formatShortViolation,
  formatViolation,
  formatWindHeight,
  getRxUnit,
  type PrescriptionRow,
} from './prescription/prescription.format';
export {
  checkPrescription,
  getPrescription,
  getRxLimits,
  type NumericRxParameter,
  type RxCheck,
  type RxLimits,
  type RxParameter,
  type RxParameterCheck,
  type RxReading,
  type RxState,
} from './prescription/prescription.rules';
export { RangeBar } from './prescription/RangeBar';
export { WindRose, WindRoseInput } from './prescription/WindRose';
