import type { Accessory, HubCredentials, SensorValue, SmartHomeAccess } from '../domain/sensor';
import type { Timestamp } from '../domain/time';

/** Read-only access to the user's sensors. An implementation connects on first use. */
export interface SmartHome {
  /** Whether `requestAccess` needs the address and token of a hub. */
  readonly requiresCredentials: boolean;
  /** Access that is granted persists across launches, until `revokeAccess`. */
  requestAccess(credentials?: HubCredentials): Promise<SmartHomeAccess>;
  /** Closes the connection and deletes the stored credentials. */
  revokeAccess(): Promise<void>;
  /** The address of the hub for display, or null when none is stored. */
  getHubAddress(): Promise<string | null>;
  /** Rejects when the listing is unavailable; an empty array means that there are no sensors. */
  listAccessories(): Promise<Accessory[]>;
  /** Lists values from `startTime` to now, oldest first. A steady value is repeated. */
  listHistory(accessoryId: string, startTime: Timestamp): Promise<SensorValue[]>;
  /** Reports live values across reconnections, and repeats steady ones. Returns unsubscribe. */
  subscribe(accessoryId: string, listener: (value: SensorValue) => void): () => void;
  /** Ends every subscription and stops reconnecting. The next call connects again. */
  closeConnection(): void;
}
