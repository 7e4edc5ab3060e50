export function NotificationBanners(): null {
  return null;
}
