import { LOOKBACK_DAYS } from '../constants/analysis';
import type { SettingsStorage } from '../types/dependencies';
import type { Settings } from '../types/settings';
import type { ServiceContext } from './serviceContext';

const SETTINGS_KEY = 'settings';

export const DEFAULT_SETTINGS: Settings = {
  enabledTypes: [],
  screenTimeConnected: false,
  screenTimeRevoked: false,
  onboarded: false,
  lookbackDays: LOOKBACK_DAYS,
  units: { temperature: '°C', speed: 'km/h', energy: 'kcal' },
};

export async function loadSettings(storage: SettingsStorage): Promise<Settings> {
  const json = await storage.getItem(SETTINGS_KEY);
  return { ...DEFAULT_SETTINGS, ...(JSON.parse(json ?? '{}') as Partial<Settings>) };
}

/** Returns the context for the rest of the use case. */
export async function updateSettings(
  context: ServiceContext,
  changes: Partial<Settings>,
): Promise<ServiceContext> {
  const settings = { ...context.settings, ...changes };
  const json = JSON.stringify(settings);
  if (json !== JSON.stringify(context.settings)) {
    await context.settingsStorage.setItem(SETTINGS_KEY, json);
  }
  return { ...context, settings };
}

export function deleteSettings(storage: SettingsStorage): Promise<void> {
  return storage.removeItem(SETTINGS_KEY);
}
