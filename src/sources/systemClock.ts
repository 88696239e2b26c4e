import type { Clock } from '../types/time';

export const systemClock: Clock = {
  getNow: () => Date.now(),
  // getTimezoneOffset counts minutes west of UTC. Subtraction, unlike negation, never gives -0.
  getUtcOffset: (instant) => 0 - new Date(instant).getTimezoneOffset(),
};
