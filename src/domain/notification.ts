export type NotificationKind = 'recommendation' | 'timer';

/** A room has at most one notification of each kind, so a newer one replaces the older. */
export type NotificationId = `${NotificationKind}:${string}`;

interface NotificationTarget {
  kind: NotificationKind;
  roomId: string;
}

export interface NotificationResponse extends NotificationTarget {
  action: 'open' | 'start' | 'snooze';
}

export function getNotificationId(kind: NotificationKind, roomId: string): NotificationId {
  return `${kind}:${roomId}`;
}

/** Returns null for an identifier that `getNotificationId` did not create. */
export function parseNotificationId(id: string): NotificationTarget | null {
  const [kind, roomId] = id.split(':');
  return (kind === 'recommendation' || kind === 'timer') && roomId ? { kind, roomId } : null;
}
