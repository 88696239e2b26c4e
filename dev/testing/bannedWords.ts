const JUDGEMENTS = ['good', 'bad', 'healthy', 'unhealthy', 'risk\\w*'];

const CONDITION_NAMES = [
  'afib',
  'an(a)?emia',
  'anxiety',
  'apno?ea',
  'arrhythmia',
  'asthma',
  'bradycardia',
  'burnout',
  'covid',
  'depression',
  'diabetes',
  'disease',
  'disorder',
  'fever',
  'fibrillation',
  'flu',
  'hypertension',
  'hypox(em)?ia',
  'illness',
  'infection',
  'insomnia',
  'obesity',
  'syndrome',
  'tachycardia',
];

/** Matches a judgement or a condition name, neither of which an insight may contain. */
export const BANNED_WORD_PATTERN = new RegExp(
  `\\b(${[...JUDGEMENTS, ...CONDITION_NAMES].join('|')})\\b`,
  'i',
);

/** Matches what JavaScript prints for a missing or non-finite value. */
export const INVALID_VALUE_PATTERN = /NaN|Infinity|undefined|\bnull\b/;
