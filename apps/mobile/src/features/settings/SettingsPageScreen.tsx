export type SettingsPageParams = undefined;

export function SettingsPageScreen(): null {
  return null;
}
