export * from './inputSchemas';
export * from './useDiscardGuard';
export * from './useEditorForm';
export * from './useFormAutosave';
