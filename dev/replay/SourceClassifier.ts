import { greatest } from 'd3-array';

import type { ReadingSource, SourceKind } from '../../src/types/reading';
import type { ExportElement } from './readExportElements';

type DeviceKind = Exclude<SourceKind, 'manual'>;

/** What one record says about its source. */
export interface RecordOrigin {
  sourceName: string;
  /** Null for a record without a device. `app` stands for any device but a Watch or an iPhone. */
  deviceKind: DeviceKind | null;
  wasUserEntered: boolean;
}

const HEALTH_APP_NAME = 'Health';

function getDeviceKind(device: string | undefined): DeviceKind | null {
  if (device === undefined) {
    return null;
  }
  if (/\bmodel:Watch[,>]/.test(device)) {
    return 'watch';
  }
  return /\bmodel:iPhone[,>]/.test(device) ? 'phone' : 'app';
}

export function getRecordOrigin({ attributes, metadata }: ExportElement): RecordOrigin {
  return {
    sourceName: attributes.sourceName ?? '',
    deviceKind: getDeviceKind(attributes.device),
    wasUserEntered: metadata.HKWasUserEntered === '1',
  };
}

/**
 * An export has no bundle identifiers, and its sleep and resting heart rate records have no
 * device. A source's kind therefore depends on all of its records, of every type and date.
 */
export class SourceClassifier {
  private readonly deviceCountsBySource = new Map<string, Map<DeviceKind, number>>();

  countRecord({ sourceName, deviceKind }: RecordOrigin): void {
    if (deviceKind === null) {
      return;
    }
    const deviceCounts = this.deviceCountsBySource.get(sourceName) ?? new Map<DeviceKind, number>();
    deviceCounts.set(deviceKind, (deviceCounts.get(deviceKind) ?? 0) + 1);
    this.deviceCountsBySource.set(sourceName, deviceCounts);
  }

  /** Call it after every record has been counted. */
  getSource({ sourceName, deviceKind, wasUserEntered }: RecordOrigin): ReadingSource {
    // The record's own device comes first, because a Watch and an iPhone can have the same name.
    const kind =
      deviceKind === 'watch' || deviceKind === 'phone' ? deviceKind : this.inferKind(sourceName);
    return {
      sourceId: `${kind}:${sourceName}`,
      sourceName,
      sourceKind: wasUserEntered ? 'manual' : kind,
    };
  }

  private inferKind(sourceName: string): SourceKind {
    const mostFrequent = greatest(
      this.deviceCountsBySource.get(sourceName) ?? [],
      ([, count]) => count,
    );
    return mostFrequent?.[0] ?? (sourceName === HEALTH_APP_NAME ? 'manual' : 'app');
  }
}
