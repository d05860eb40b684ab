import { auditScreens } from '../../features/audits';
import { authScreens } from '../../features/auth';
import { burnScreens } from '../../features/burns';
import { exportScreens } from '../../features/export';
import { homeScreens } from '../../features/home';
import { planScreens } from '../../features/plans';
import { settingsScreens } from '../../features/settings';
import { stewardshipScreens } from '../../features/stewardship';
import { unitDetailScreens } from '../../features/unit-detail';
import { unitScreens } from '../../features/units';
import { weatherScreens } from '../../features/weather';
import type { ScreenRegistry } from '../../shared/navigation/routes';

export const SCREENS: ScreenRegistry = {
  ...auditScreens,
  ...authScreens,
  ...burnScreens,
  ...exportScreens,
  ...homeScreens,
  ...planScreens,
  ...settingsScreens,
  ...stewardshipScreens,
  ...unitDetailScreens,
  ...unitScreens,
  ...weatherScreens,
};
