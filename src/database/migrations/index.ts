import { CORE_TABLES_MIGRATION } from './001_coreTables';
import { SMART_HOME_TABLES_MIGRATION } from './002_smartHomeTables';

/** Append only: a released migration is never edited. The array length is the format version. */
export const MIGRATIONS: readonly string[] = [CORE_TABLES_MIGRATION, SMART_HOME_TABLES_MIGRATION];
