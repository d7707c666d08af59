import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../../domain/permission';

/**
 * Android reports `denied` while it can still prompt: after one refusal, and for notifications
 * before the first prompt. `denied` with `granted` true means that notifications are disabled in
 * the system settings, which no prompt changes.
 */
export function mapPermission(response: PermissionResponse): PermissionStatus {
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}
