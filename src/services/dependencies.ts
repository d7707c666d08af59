import type { Database } from '../database/database';
import type { Clock } from '../platform/clock';
import type { DeviceLocale } from '../platform/deviceLocale';
import type { FlagStore } from '../platform/flagStore';
import type { Haptics } from '../platform/haptics';
import type { LocationSource } from '../platform/locationSource';
import type { Logger } from '../platform/logger';
import type { Notifier } from '../platform/notifier';
import type { SmartHome } from '../platform/smartHome';
import type { SystemSettings } from '../platform/systemSettings';
import type { WeatherSource } from '../platform/weatherSource';

/** Everything outside the app's own code. An entry point creates it once for each runtime. */
export interface Dependencies {
  database: Database;
  flagStore: FlagStore;
  clock: Clock;
  logger: Logger;
  notifier: Notifier;
  smartHome: SmartHome;
  /** null when outdoor values come only from the user and from sensors. */
  weatherSource: WeatherSource | null;
  locationSource: LocationSource;
  haptics: Haptics;
  systemSettings: SystemSettings;
  createId(): string;
  getDeviceLocale(): DeviceLocale;
}
