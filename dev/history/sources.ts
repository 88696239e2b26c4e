import type { ReadingSource } from '../../src/types/reading';

export const WATCH: ReadingSource = {
  sourceId: 'com.apple.health.6F1C0B52-7D0A-4E39-9B55-0C2A7E41D301',
  sourceName: 'Apple Watch',
  sourceKind: 'watch',
};

export const NEW_WATCH: ReadingSource = {
  sourceId: 'com.apple.health.A93E57C4-21B8-4F6D-8A17-5D90C3B6E702',
  sourceName: 'Apple Watch Ultra',
  sourceKind: 'watch',
};

export const PHONE: ReadingSource = {
  sourceId: 'com.apple.health.3B8D94E6-C5F2-40A7-B1E8-9F6A24D0C503',
  sourceName: 'iPhone',
  sourceKind: 'phone',
};
