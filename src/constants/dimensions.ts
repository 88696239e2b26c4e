import type { IconName } from '../types/icon';
import type { Dimension } from '../types/metric';

interface DimensionDefinition {
  label: string;
  icon: IconName;
  /** Follows "higher" or "lower" in a sentence. */
  noun: string;
}

/** In the order of Overview's rows, and of the radar's axes clockwise from the top. */
export const DIMENSIONS: Record<Dimension, DimensionDefinition> = {
  sleep: { label: 'Sleep', icon: 'weather-night', noun: 'sleep' },
  heart: { label: 'Heart', icon: 'heart-pulse', noun: 'heart readings' },
  vitals: { label: 'Vitals', icon: 'lungs', noun: 'vitals' },
  consistency: { label: 'Consistency', icon: 'clock-outline', noun: 'variation in sleep timing' },
  activity: { label: 'Activity', icon: 'walk', noun: 'activity' },
  screenTime: { label: 'Screen Time', icon: 'cellphone', noun: 'screen time' },
};

export const ALL_DIMENSIONS = Object.keys(DIMENSIONS) as Dimension[];
