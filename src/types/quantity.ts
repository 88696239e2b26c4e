/** Decides how a stored value is converted, rounded and labelled. */
export type Quantity =
  | 'duration'
  | 'approximateDuration'
  | 'timeOfDay'
  | 'heartRate'
  | 'milliseconds'
  | 'breathingRate'
  | 'percentage'
  | 'temperature'
  | 'temperatureDifference'
  | 'steps'
  | 'energy'
  | 'flights'
  | 'speed'
  | 'oxygenUptake';
