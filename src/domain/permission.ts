/** `undetermined` means that the system prompt can be shown; `denied` needs the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
