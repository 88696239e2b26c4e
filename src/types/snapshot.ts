import type { Analysis, AnalysisInput } from './analysis';
import type { HealthErrorCode } from './healthSource';
import type { ImportCursor, ImportType, ReadingType } from './reading';
import type { Settings } from './settings';

export interface Results {
  input: AnalysisInput;
  /** The analysis of `input.today`. */
  analysis: Analysis;
  cursors: ImportCursor[];
}

/** Everything that the screens show, apart from raw readings. Each use case returns a new one. */
export interface Snapshot {
  settings: Settings;
  /** Null before the first analysis. */
  results: Results | null;
}

export interface ImportFailure {
  type: ImportType;
  code: HealthErrorCode;
}

export interface TypeProgress {
  status: 'running' | 'done' | 'failed';
  readingCount: number;
  /** From 0 to 1. */
  fraction: number;
}

export type ProgressEvent =
  | { stage: 'import'; type: ReadingType; progress: TypeProgress }
  | { stage: 'analysis'; fraction: number };

export type ProgressListener = (event: ProgressEvent) => void;

export type StorageErrorCode = 'diskFull' | 'corrupt' | 'newerVersion' | 'unknown';
