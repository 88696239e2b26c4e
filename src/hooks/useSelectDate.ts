import { selectResults } from '../store/selectors';
import { pastDateSelected } from '../store/slices/viewSlice';
import type { LocalDate } from '../types/time';
import { useAppDispatch, useAppSelector } from './storeHooks';

/** Shows Overview and Detail for a stored date. */
export function useSelectDate(): (date: LocalDate) => void {
  const dispatch = useAppDispatch();
  const today = useAppSelector((state) => selectResults(state)?.input.today);
  return (date) => {
    dispatch(pastDateSelected(date === today ? null : date));
  };
}
