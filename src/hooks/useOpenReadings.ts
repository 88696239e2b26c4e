import { useNavigation } from '@react-navigation/native';

import { METRICS } from '../constants/metrics';
import { VARIATION_WINDOW_NIGHTS } from '../constants/analysis';
import { readingFilterChanged } from '../store/slices/viewSlice';
import type { Metric } from '../types/metric';
import type { DateRange } from '../types/time';
import { shiftDate } from '../utils/localDate';
import { useAppDispatch } from './storeHooks';

/** The list dates a reading by its start, and a night starts on the day before its date. */
const LEADING_DAYS = { night: 1, sevenNights: VARIATION_WINDOW_NIGHTS, day: 0, wholeDay: 0 };

/** Opens the readings behind `metric`, limited to those behind the values of `range` if given. */
export function useOpenReadings(): (metric: Metric, range?: DateRange) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  return (metric, range) => {
    const { importType, span, isCarriedForward } = METRICS[metric];
    if (importType === 'screenTime') return navigation.navigate('ScreenTimeReport');
    // A carried value comes from a reading on an earlier date.
    const from = range && !isCarriedForward ? shiftDate(range.from, -LEADING_DAYS[span]) : null;
    dispatch(readingFilterChanged({ type: importType, from, to: range?.to ?? null }));
    navigation.navigate('AllCollectedData');
  };
}
