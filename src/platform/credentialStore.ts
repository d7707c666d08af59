import type { HubCredentials } from '../domain/smartHome/sensor';

/** Secure storage for the address and token of the hub. */
export interface CredentialStore {
  /** Returns null when no credentials are stored. */
  loadCredentials(): Promise<HubCredentials | null>;
  saveCredentials(credentials: HubCredentials): Promise<void>;
  deleteCredentials(): Promise<void>;
}
