import {
  createDevice,
  createElement,
  createExportXml,
  createMetadata,
  createRecord,
  createWorkout,
  parseSamples,
  parseXml,
} from './exportFixtures';

const SLEEP = {
  type: 'HKCategoryTypeIdentifierSleepAnalysis',
  unit: undefined,
  value: 'HKCategoryValueSleepAnalysisAsleepCore',
};

describe('records', () => {
  it('gives a sleep record its duration in minutes and its stage', async () => {
    expect(await parseSamples('sleep', [createRecord(SLEEP)])).toMatchObject([
      { value: 60, sleepStage: 'core' },
    ]);
  });

  it("uses a workout's duration, not its elapsed time", async () => {
    const workout = createWorkout({ duration: '40', durationUnit: 'min' });

    expect(await parseSamples('workouts', [workout])).toMatchObject([{ value: 40 }]);
  });

  it('uses the elapsed time of a workout without a duration', async () => {
    expect(await parseSamples('workouts', [createWorkout()])).toMatchObject([{ value: 60 }]);
  });

  it('gives equal records different ids', async () => {
    const samples = await parseSamples('steps', [createRecord(), createRecord()]);

    expect(samples.map(({ id }) => id)).toEqual(['record-0', 'record-1']);
  });

  it('passes HKTimeZone through', async () => {
    const record = createRecord({}, createMetadata('HKTimeZone', 'Asia/Tokyo'));

    expect(await parseSamples('steps', [record])).toMatchObject([{ timeZone: 'Asia/Tokyo' }]);
  });

  it("ignores the metadata of a workout's children", async () => {
    const route = createElement('WorkoutRoute', {}, createMetadata('HKTimeZone', 'Asia/Tokyo'));

    expect(await parseSamples('workouts', [createWorkout({}, route)])).toMatchObject([
      { timeZone: null },
    ]);
  });

  it('counts a record once when a Correlation repeats it', async () => {
    const correlation = createElement('Correlation', {}, createRecord());

    expect(await parseSamples('steps', [createRecord(), correlation])).toHaveLength(1);
  });

  it('reports an unreadable record with its line', async () => {
    const xml = createExportXml([createRecord(), createRecord({ value: 'many' })]);

    expect((await parseXml(xml)).skippedRecords).toEqual([
      'line 5: steps value "many" is not a number',
    ]);
  });
});

describe('time range', () => {
  it("defaults now to the export's date", async () => {
    expect((await parseXml(createExportXml([]))).now).toBe(Date.parse('2026-03-21T12:00:00Z'));
  });

  it.each([
    ['2026-03-10T08:59:59Z', 0],
    ['2026-03-10T09:00:00Z', 1],
    ['2026-07-09T09:00:00Z', 1],
    ['2026-12-01T00:00:00Z', 0],
  ])(
    'at %s keeps %d of one record that starts on March 10 at 09:00',
    async (now, expectedCount) => {
      const { samplesByType } = await parseXml(createExportXml([createRecord()]), Date.parse(now));

      expect(samplesByType.get('steps')).toHaveLength(expectedCount);
    },
  );

  it('asks for --now when the export has no date', async () => {
    await expect(parseXml('<HealthData/>')).rejects.toThrow('pass --now');
  });
});

describe('source kind', () => {
  it.each([
    ['Watch', 'watch'],
    ['iPhone', 'phone'],
    ['Ring', 'app'],
  ])('classifies device model %s as %s', async (model, sourceKind) => {
    const record = createRecord({ device: createDevice(model) });

    expect(await parseSamples('steps', [record])).toMatchObject([{ sourceKind }]);
  });

  it("takes the kind of a record without a device from most of its source's records", async () => {
    const type = 'HKQuantityTypeIdentifierHeartRate';
    const others = ['iPhone', 'Watch', 'Watch'].map((model) =>
      createRecord({ type, device: createDevice(model) }),
    );

    expect(await parseSamples('sleep', [createRecord(SLEEP), ...others])).toMatchObject([
      { sourceKind: 'watch' },
    ]);
  });

  it('does not classify by a device name', async () => {
    const record = createRecord({ sourceName: 'Apple Watch' });

    expect(await parseSamples('steps', [record])).toMatchObject([{ sourceKind: 'app' }]);
  });

  it('separates a Watch and an iPhone that have the same name', async () => {
    const records = ['Watch', 'iPhone'].map((model) =>
      createRecord({ device: createDevice(model) }),
    );

    expect(await parseSamples('steps', records)).toMatchObject([
      { sourceId: 'watch:Tracker' },
      { sourceId: 'phone:Tracker' },
    ]);
  });

  it('classifies the Health app as manual', async () => {
    const record = createRecord({ sourceName: 'Health' });

    expect(await parseSamples('steps', [record])).toMatchObject([{ sourceKind: 'manual' }]);
  });

  it.each([
    ['1', 'manual'],
    ['0', 'app'],
  ])('classifies HKWasUserEntered %s as %s', async (value, sourceKind) => {
    const record = createRecord({}, createMetadata('HKWasUserEntered', value));

    expect(await parseSamples('steps', [record])).toMatchObject([{ sourceKind }]);
  });
});

describe('malformed XML', () => {
  it('tolerates an unclosed declaration in the DTD', async () => {
    const doctype = '<!DOCTYPE HealthData [<!ATTLIST Me a CDATA #IMPLIED <!ELEMENT Me EMPTY>>]>';

    const { samplesByType } = await parseXml(createExportXml([createRecord()], doctype));

    expect(samplesByType.get('steps')).toHaveLength(1);
  });

  it.each([
    ['a repeated startDate', '<WorkoutStatistics startDate="a" startDate="b"/>'],
    ['a control character', createMetadata('Note', 'a\u000Bb')],
  ])('tolerates %s', async (_description, child) => {
    expect(await parseSamples('workouts', [createWorkout({}, child)])).toHaveLength(1);
  });

  it('rejects a truncated export', async () => {
    const xml = createExportXml([createRecord()]).replace('</HealthData>', '');

    await expect(parseXml(xml)).rejects.toThrow('truncated or malformed at line 5');
  });

  it.each(['', 'date,steps\n2026-03-10,100', '<ClinicalDocument/>'])(
    'rejects %j as not an export',
    async (text) => {
      await expect(parseXml(text)).rejects.toThrow('not an Apple Health export');
    },
  );
});
