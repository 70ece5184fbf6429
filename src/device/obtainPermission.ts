import type {
  PermissionName,
  Permissions,
  PermissionState,
} from './permissions';

/** Shows the system's question only where it is still open. */
export async function obtainPermission(
  permissions: Permissions,
  name: PermissionName,
): Promise<PermissionState> {
  const state = await permissions.check(name);
  return state === 'askable' ? permissions.request(name) : state;
}
