type PermissionCall = () => Promise<{ granted: boolean }>;

/**
 * Calls `requestPermission` only if the permission is not granted yet. On Android every request
 * pauses the activity, which the lock would treat as the user leaving the app.
 */
export async function ensurePermission(
  getPermission: PermissionCall,
  requestPermission: PermissionCall,
): Promise<boolean> {
  return (await getPermission()).granted || (await requestPermission()).granted;
}
