import type { UnitPreferences } from '../types/locale';
import type { Quantity } from '../types/quantity';

/** displayed value = stored value × factor + offset */
export interface DisplayUnit {
  symbol: string;
  factor: number;
  offset: number;
  fractionDigits: number;
}

const SPEED_FACTORS = { 'km/h': 3.6, mph: 3600 / 1609.344, 'm/s': 1 };
const ENERGY_FACTORS = { kcal: 1, kJ: 4.184 };

function defineUnit(symbol: string, fractionDigits: number, factor = 1, offset = 0): DisplayUnit {
  return { symbol, fractionDigits, factor, offset };
}

export function getDisplayUnits({
  temperature,
  speed,
  energy,
}: UnitPreferences): Record<Quantity, DisplayUnit> {
  const [degreeFactor, degreeOffset] = temperature === '°F' ? [1.8, 32] : [1, 0];
  return {
    duration: defineUnit('min', 0),
    approximateDuration: defineUnit('min', 0),
    timeOfDay: defineUnit('', 0),
    heartRate: defineUnit('bpm', 0),
    milliseconds: defineUnit('ms', 0),
    breathingRate: defineUnit('breaths/min', 1),
    percentage: defineUnit('%', 1),
    temperature: defineUnit(temperature, 1, degreeFactor, degreeOffset),
    temperatureDifference: defineUnit(temperature, 1, degreeFactor),
    steps: defineUnit('steps', 0),
    energy: defineUnit(energy, 0, ENERGY_FACTORS[energy]),
    flights: defineUnit('flights', 0),
    speed: defineUnit(speed, 2, SPEED_FACTORS[speed]),
    oxygenUptake: defineUnit('ml/(kg·min)', 1),
  };
}

export function convertToDisplayUnit(value: number, { factor, offset }: DisplayUnit): number {
  return value * factor + offset;
}
