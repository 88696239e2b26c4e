import { createAction } from '@reduxjs/toolkit';

import type { Locale } from '../types/locale';
import type { ProgressEvent } from '../types/snapshot';

export const progressReported = createAction<ProgressEvent>('data/progressReported');

export const localeChanged = createAction<Locale>('data/localeChanged');
