export type {
  AuditRow,
  BurnRow,
  Database,
  PhotoRow,
  PlanRow,
  RecordRows,
  UnitRow,
} from '../database/tables';
export * from './digest';
export * from './ownership';
export * from './records.repository';
export * from './recordStore';
export * from './schemas';
export * from './useRecordQuery';
export * from './useRecordStore';
