import { createRequiredContext } from '../../shared/utils/context';
import type { RecordStore } from './recordStore';

export const [RecordStoreContext, useRecordStore] =
  createRequiredContext<RecordStore>('RecordStoreContext');
