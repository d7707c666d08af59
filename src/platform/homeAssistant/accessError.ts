import type { SmartHomeAccess } from '../../domain/smartHome/sensor';
import { SmartHomeAccessError } from '../smartHome';

export function isAccessError(error: unknown, access: SmartHomeAccess): boolean {
  return error instanceof SmartHomeAccessError && error.access === access;
}
