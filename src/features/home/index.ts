import { UnitListScreen } from './screens/UnitListScreen';

export const homeScreens = { Home: UnitListScreen };
