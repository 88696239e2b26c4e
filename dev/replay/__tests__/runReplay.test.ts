import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { range } from 'd3-array';

import { runReplay } from '../runReplay';
import { createExportXml, createRecord, createZip } from './exportFixtures';

const directory = mkdtempSync(join(tmpdir(), 'replay-'));

afterAll(() => rmSync(directory, { recursive: true }));

function createHeartRateRecord(dayOfMonth: number, value: number): string {
  const date = `2026-03-${String(dayOfMonth).padStart(2, '0')} 08:00:00 +0000`;
  const type = 'HKQuantityTypeIdentifierRestingHeartRate';
  return createRecord({
    type,
    unit: 'count/min',
    value: String(value),
    startDate: date,
    endDate: date,
  });
}

/** 20 days at 60 bpm, then 66 bpm on the export's date, March 21. */
const HEART_XML = createExportXml(
  range(1, 22).map((day) => createHeartRateRecord(day, day === 21 ? 66 : 60)),
);
const STEPS_XML = createExportXml([createRecord()]);

async function runCommand(args: string[]) {
  const [log, error] = [jest.fn(), jest.fn()];
  const exitStatus = await runReplay(['--time-zone', 'UTC', ...args], { log, error });
  const stdout = log.mock.calls.join('\n').replaceAll('\u00A0', ' ');
  return { exitStatus, stdout, stderr: error.mock.calls.join('\n') };
}

function replayFile(fileName: string, content: string | Buffer, ...args: string[]) {
  writeFileSync(join(directory, fileName), content);
  return runCommand([join(directory, fileName), ...args]);
}

async function replayJson(xml: string, ...args: string[]) {
  return JSON.parse((await replayFile('export.xml', xml, '--json', ...args)).stdout);
}

describe('--json', () => {
  it('prints the reading count, the daily metrics and three periods', async () => {
    expect(await replayJson(STEPS_XML)).toEqual({
      readingCount: 1,
      dailyMetrics: [{ date: '2026-03-10', metric: 'steps', value: 100 }],
      periods: { today: expect.any(Object), '7d': expect.any(Object), '30d': expect.any(Object) },
    });
  });

  it("prints a dimension's state, z and day count", async () => {
    const { periods } = await replayJson(HEART_XML);

    expect(periods.today.dimensions).toContainEqual({
      dimension: 'heart',
      state: 'higher',
      z: 10,
      daysAvailable: 20,
    });
  });

  it("joins an insight's text and detail", async () => {
    const { periods } = await replayJson(HEART_XML);

    expect(periods.today.insights).toEqual([
      {
        kind: 'change',
        metric: 'restingHeartRate',
        direction: 'higher',
        text: 'Resting heart rate was higher than your usual today. 66 bpm · usually 60 bpm',
      },
    ]);
  });

  it('leaves out the auxiliary metrics', async () => {
    const sleep = createRecord({
      type: 'HKCategoryTypeIdentifierSleepAnalysis',
      value: 'HKCategoryValueSleepAnalysisAsleep',
      startDate: '2026-03-09 23:00:00 +0000',
      endDate: '2026-03-10 07:00:00 +0000',
    });

    expect((await replayJson(createExportXml([sleep]))).dailyMetrics).toEqual([
      { date: '2026-03-10', metric: 'sleepDuration', value: 480 },
      { date: '2026-03-10', metric: 'sleepMidpoint', value: 180 },
    ]);
  });
});

describe('options', () => {
  it('dates readings in --time-zone', async () => {
    const { dailyMetrics } = await replayJson(STEPS_XML, '--time-zone', 'Pacific/Honolulu');

    expect(dailyMetrics).toEqual([{ date: '2026-03-09', metric: 'steps', value: 100 }]);
  });

  it('does not serve records that start after --now', async () => {
    expect((await replayJson(HEART_XML, '--now', '2026-03-10T12:00:00Z')).readingCount).toBe(10);
  });

  it('scores --date against only the days before it', async () => {
    const { periods } = await replayJson(HEART_XML, '--date', '2026-03-16');

    expect(periods.today.dimensions).toContainEqual({
      dimension: 'heart',
      state: 'usual',
      z: 0,
      daysAvailable: 15,
    });
  });

  it.each(['2025-11-21', '2026-03-22'])('rejects --date %s, which is not stored', async (date) => {
    expect(await replayFile('export.xml', STEPS_XML, '--date', date)).toEqual({
      exitStatus: 1,
      stdout: '',
      stderr: `Error: --date ${date} is outside the stored dates, 2025-11-22 to 2026-03-21`,
    });
  });
});

describe('text report', () => {
  it.each([
    ['a change', /Today\n {2}Resting heart rate was higher than your usual today/],
    ['a scored period without a change', /7 Days\n {2}Nothing stands out from your usual/],
    ['no insight for a period without a score', /30 Days\n {2}Sleep +No data\n/],
    ['learning progress', /Heart +Learning: 0 of 45 days/],
  ])('shows %s', async (_description, expectedPattern) => {
    expect((await replayFile('export.xml', HEART_XML)).stdout).toMatch(expectedPattern);
  });
});

describe('input files', () => {
  it('finds a localized main file among the other entries of an archive', async () => {
    const largerText = 'x'.repeat(5000);
    const archive = createZip({
      '__MACOSX/apple_health_export/._eksport.xml': largerText,
      'apple_health_export/export_cda.xml': largerText,
      'apple_health_export/workout-routes/route.gpx': largerText,
      'apple_health_export/eksport.xml': STEPS_XML,
    });

    expect((await replayFile('export.zip', archive)).stdout).toContain('Readings: 1\n');
  });

  it('warns on standard error about unreadable records', async () => {
    const xml = createExportXml([createRecord({ unit: 'km' })]);

    expect(await replayFile('export.xml', xml)).toMatchObject({
      exitStatus: 0,
      stderr:
        'Warning: unreadable records skipped: 1. The first is on line 4: steps unit "km" is not supported',
    });
  });

  const failure = { exitStatus: 1, stdout: '', stderr: expect.stringMatching(/^Error: .+$/) };

  it.each([
    ['notes.txt', 'Plain text'],
    ['truncated.xml', STEPS_XML.slice(0, -30)],
    ['truncated.zip', createZip({ 'export.xml': STEPS_XML }).subarray(0, 100)],
    ['unrelated.zip', createZip({ 'notes.txt': 'Plain text' })],
  ])('fails with one line for %s', async (fileName, content) => {
    expect(await replayFile(fileName, content)).toEqual(failure);
  });

  it.each(['missing.xml', 'missing.zip'])('fails with one line for %s', async (fileName) => {
    expect(await runCommand([join(directory, fileName)])).toEqual(failure);
  });
});
