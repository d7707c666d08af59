import type {
  AccessFailure,
  Accessory,
  HubCredentials,
  SensorValue,
  SmartHomeAccess,
} from '../domain/smartHome/sensor';
import type { Timestamp } from '../domain/time';

/** The rejection of a `SmartHome` request. `access` is the cause that the user is shown. */
export class SmartHomeAccessError extends Error {
  readonly access: AccessFailure;

  constructor(access: AccessFailure) {
    super(`access must be granted, got ${access}`);
    this.name = 'SmartHomeAccessError';
    this.access = access;
  }
}

export function isAccessError(error: unknown, access: AccessFailure): boolean {
  return error instanceof SmartHomeAccessError && error.access === access;
}

/** Read-only access to the user's sensors. An implementation connects on first use. */
export interface SmartHome {
  /** Whether `requestAccess` needs the address and token of a hub. */
  readonly requiresCredentials: boolean;
  /** Granted access persists until `revokeAccess`. Any other result leaves earlier access intact. */
  requestAccess(credentials?: HubCredentials): Promise<SmartHomeAccess>;
  /** Deletes the stored credentials, then closes the connection. A failure leaves it open. */
  revokeAccess(): Promise<void>;
  /** The address of the hub for display, or null when none is stored. */
  getHubAddress(): Promise<string | null>;
  /** Rejects with `SmartHomeAccessError`; an empty array means that there are no sensors. */
  listAccessories(): Promise<Accessory[]>;
  /** Lists values from `startTime` to now, oldest first. A steady value is repeated. */
  listHistory(accessoryId: string, startTime: Timestamp): Promise<SensorValue[]>;
  /** Reports live values across reconnections, and repeats steady ones. Returns unsubscribe. */
  subscribe(accessoryId: string, listener: (value: SensorValue) => void): () => void;
  /** Ends every subscription and stops reconnecting. The next call connects again. */
  closeConnection(): void;
}
