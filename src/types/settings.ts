import type { UnitPreferences } from './locale';
import type { SourceType } from './reading';

export interface Settings {
  /** Empty until the user continues from Health Permission. */
  enabledTypes: SourceType[];
  screenTimeConnected: boolean;
  /** The last status that iOS reported for a connection was not `approved`. */
  screenTimeRevoked: boolean;
  /** True once the first import has led to Overview. */
  onboarded: boolean;
  lookbackDays: number;
  /** The last units that Health reported, so stored results open in them. */
  units: UnitPreferences;
}
