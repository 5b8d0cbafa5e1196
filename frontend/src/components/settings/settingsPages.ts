/** The pages that the Settings list opens, with the title of each. */
export const SETTINGS_PAGE_TITLES = {
  ValveSettings: 'Valve',
  SystemSettings: 'System',
  NotificationSettings: 'Notifications',
  RemoteAccess: 'Remote access',
  Members: 'Members',
  HomeSettings: 'Home',
  Account: 'Account',
};

export type SettingsPage = keyof typeof SETTINGS_PAGE_TITLES;
