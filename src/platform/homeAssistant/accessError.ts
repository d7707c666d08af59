import type { AccessFailure } from '../../domain/smartHome/sensor';
import { SmartHomeAccessError } from '../smartHome';

export function isAccessError(error: unknown, access: AccessFailure): boolean {
  return error instanceof SmartHomeAccessError && error.access === access;
}
