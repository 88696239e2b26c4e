import { endOfDay, startOfSecond } from 'date-fns';
import type { ComponentType, ReactElement } from 'react';

import { NativeReportView } from '../../modules/screen-time';
import type { ScreenTimeReportProps } from '../types/dependencies';
import { toSystemDate } from '../utils/localDate';

function createScreenTimeReport(
  ReportView: NonNullable<typeof NativeReportView>,
): ComponentType<ScreenTimeReportProps> {
  return function ScreenTimeReport({ range, style }): ReactElement {
    // iOS includes the whole day of `end`, so the next midnight would add a day.
    const interval = {
      start: toSystemDate(range.from).getTime(),
      end: startOfSecond(endOfDay(toSystemDate(range.to))).getTime(),
    };

    // Without the key, the previous range's figures would stay visible while the next one loads.
    return <ReportView key={`${range.from}/${range.to}`} interval={interval} style={style} />;
  };
}

/** Null in a build without Screen Time. */
export const ScreenTimeReport = NativeReportView && createScreenTimeReport(NativeReportView);
