import { Readable } from 'node:stream';
import { crc32 } from 'node:zlib';

import type { ReadingType } from '../../../src/types/reading';
import { parseExport } from '../parseExport';

type Attributes = Record<string, string | undefined>;

export function createDevice(model: string): string {
  return `&lt;&lt;HKDevice: 0x1&gt;, name:Device, manufacturer:Maker, model:${model}, software:1&gt;`;
}

export function createElement(name: string, attributes: Attributes, children = ''): string {
  const pairs = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key}="${value}"`);
  return `<${name} ${pairs.join(' ')}>${children}</${name}>`;
}

const COMMON_ATTRIBUTES = {
  sourceName: 'Tracker',
  startDate: '2026-03-10 09:00:00 +0000',
  endDate: '2026-03-10 10:00:00 +0000',
};

/** The default is a step count. */
export function createRecord(attributes: Attributes = {}, children = ''): string {
  const steps = { type: 'HKQuantityTypeIdentifierStepCount', unit: 'count', value: '100' };
  return createElement('Record', { ...steps, ...COMMON_ATTRIBUTES, ...attributes }, children);
}

export function createWorkout(attributes: Attributes = {}, children = ''): string {
  return createElement('Workout', { ...COMMON_ATTRIBUTES, ...attributes }, children);
}

export function createMetadata(key: string, value: string): string {
  return createElement('MetadataEntry', { key, value });
}

/** The first of `elements` is on line 4. */
export function createExportXml(elements: string[], doctype = ''): string {
  return [
    `<?xml version="1.0" encoding="UTF-8"?>${doctype}`,
    '<HealthData locale="en_US">',
    '<ExportDate value="2026-03-21 12:00:00 +0000"/>',
    ...elements,
    '</HealthData>',
  ].join('\n');
}

export function parseXml(xml: string, now: number | null = null) {
  return parseExport(Readable.from([xml]), now);
}

export async function parseSamples(type: ReadingType, elements: string[]) {
  const { samplesByType } = await parseXml(createExportXml(elements));
  return samplesByType.get(type) ?? [];
}

/** An uncompressed archive. The offsets are those of sections 4.3.7 to 4.3.16 of the ZIP format. */
export function createZip(files: Record<string, string>): Buffer {
  const entries: Buffer[] = [];
  const directory: Buffer[] = [];
  for (const [fileName, text] of Object.entries(files)) {
    const [name, content] = [Buffer.from(fileName), Buffer.from(text)];
    const fields = Buffer.alloc(26);
    fields.writeUInt32LE(crc32(content), 10);
    fields.writeUInt32LE(content.length, 14);
    fields.writeUInt32LE(content.length, 18);
    fields.writeUInt16LE(name.length, 22);
    const location = Buffer.alloc(14);
    location.writeUInt32LE(Buffer.concat(entries).length, 10);
    directory.push(Buffer.concat([Buffer.from('PK\x01\x02\0\0'), fields, location, name]));
    entries.push(Buffer.concat([Buffer.from('PK\x03\x04'), fields, name, content]));
  }
  const end = Buffer.alloc(22);
  end.write('PK\x05\x06');
  end.writeUInt16LE(entries.length, 8);
  end.writeUInt16LE(entries.length, 10);
  end.writeUInt32LE(Buffer.concat(directory).length, 12);
  end.writeUInt32LE(Buffer.concat(entries).length, 16);
  return Buffer.concat([...entries, ...directory, end]);
}
