export * from './audit.schema';
export * from './burn.schema';
export * from './logEntry.schema';
export * from './photo.schema';
export * from './plan.schema';
export * from './recordTables';
export * from './stewardship.schema';
export * from './unit.schema';
