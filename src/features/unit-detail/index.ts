import { UnitDetailScreen } from './screens/UnitDetailScreen';

export const unitDetailScreens = { UnitDetail: UnitDetailScreen };
