import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { RecentlyDeletedScreen } from './screens/RecentlyDeletedScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const settingsScreens = {
  DeleteAccount: DeleteAccountScreen,
  RecentlyDeleted: RecentlyDeletedScreen,
  Settings: SettingsScreen,
};
