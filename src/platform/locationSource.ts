import type { Coordinates } from '../domain/location';
import type { PermissionStatus } from '../domain/permission';

export interface LocationSource {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** A coarse position. It may never settle, so the caller applies a timeout. */
  getPosition(): Promise<Coordinates>;
}
