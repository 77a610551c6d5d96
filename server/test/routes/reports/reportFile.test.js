import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import yauzl from 'yauzl';
import {
  createSchool,
  recordProxyReading,
  recordReading,
  TODAY,
  updatePerson,
} from '../../support/readings.js';
import { exportReport, parseCsv } from '../../support/reports.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

async function exportRows(chief, overrides) {
  return parseCsv((await exportReport(server, chief, overrides)).attachment.content);
}

/** Stores `copyCount` more readings with the values and the instant of the reading `id`. */
async function copyReading({ orgId, id }, copyCount) {
  const { readings } = server.dependencies.repositories;
  const { personName, referenceNumber, groupName, ...reading } = await readings.findById(orgId, id);
  await readings.insertMany(
    Array.from({ length: copyCount }, () => ({ ...reading, id: randomUUID() })),
  );
}

async function unzipFirstFile(content) {
  const zipFile = await promisify(yauzl.fromBuffer)(content, { lazyEntries: true });
  zipFile.readEntry();
  const [entry] = await once(zipFile, 'entry');
  return buffer(await promisify(zipFile.openReadStream).call(zipFile, entry));
}

describe('the report file', () => {
  it('has one row per reading of the 10 days, oldest first', async () => {
    const { people } = await createSchool(server);
    const dates = Array.from(
      { length: 11 },
      (_, index) => `2026-03-${String(index + 1).padStart(2, '0')}`,
    );
    for (const date of dates.toReversed()) {
      await recordReading(server, people.mei, { measuredAt: `${date}T08:00:00Z` });
    }

    const { report, attachment } = await exportReport(server, people.chief);

    expect(report).toMatchObject({ status: 'sent', rowCount: 10, error: null });
    expect(attachment.filename).toBe('thermoroll-2026-03-02-to-2026-03-11.csv');
    expect(parseCsv(attachment.content).map((row) => row.Date)).toEqual(dates.slice(1));
  });

  it("gives every column, with the time in the organisation's timezone", async () => {
    const { people } = await createSchool(server, { timezone: 'Asia/Kolkata' });
    const values = {
      valueC: 38,
      method: 'ear',
      symptoms: ['cough', 'soreThroat'],
      note: 'Said "cold";\nsent home',
    };
    await recordProxyReading(server, people.admin, people.ana, values);

    expect(await exportRows(people.chief)).toEqual([
      {
        Date: TODAY,
        Time: '14:30',
        Name: 'Ana Silva',
        'Reference number': '00417',
        Email: people.ana.email,
        Group: 'Class A',
        'Temperature (°C)': '38.0',
        Method: 'Ear',
        Fever: 'Yes',
        'Fever threshold (°C)': '37.5',
        Symptoms: 'Cough, Sore throat',
        Note: values.note,
        Proxy: 'Yes',
        'Entered by': 'Daniel Okafor',
      },
    ]);
  });

  it('starts with a byte order mark, so that Excel shows the name 王小明', async () => {
    const { people } = await createSchool(server, { people: { mei: { name: '王小明' } } });
    await recordReading(server, people.mei);

    const { attachment } = await exportReport(server, people.chief);

    expect([...attachment.content.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(parseCsv(attachment.content)[0].Name).toBe('王小明');
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1+1'])('keeps the note %j as text', async (note) => {
    const { people } = await createSchool(server);
    await recordReading(server, people.mei, { note });

    expect(await exportRows(people.chief)).toMatchObject([{ Note: `'${note}` }]);
  });

  it("omits deleted readings and keeps a deactivated person's", async () => {
    const { people } = await createSchool(server);
    const { id } = await recordReading(server, people.mei);
    await server.as(people.mei).delete(`/readings/${id}`);
    await recordReading(server, people.ben);
    await updatePerson(server, people.ben, { status: 'deactivated' });

    expect(await exportRows(people.chief)).toMatchObject([{ Name: 'Ben Carter' }]);
  });

  it('holds only the chosen group', async () => {
    const { people, groups } = await createSchool(server);
    await recordReading(server, people.mei);
    await recordReading(server, people.zoe);

    expect(await exportRows(people.chief, { groupId: groups.b.id })).toMatchObject([
      { Name: 'Zoë Adams' },
    ]);
  });

  it('has only a header when there are no readings', async () => {
    const { people } = await createSchool(server);

    const { report, attachment } = await exportReport(server, people.chief);

    expect(report).toMatchObject({ status: 'sent', rowCount: 0 });
    expect(attachment.content.toString()).toMatch(/^\uFEFFDate,Time,.*Entered by\r\n$/);
  });

  it('is zipped above 5 MB, with every row', async () => {
    const name = '🌡'.repeat(100);
    const { people } = await createSchool(server, { people: { mei: { name } } });
    await copyReading(await recordReading(server, people.mei, { note: '🤒'.repeat(200) }), 3299);

    const { report, attachment } = await exportReport(server, people.chief);

    expect(report).toMatchObject({ status: 'sent', rowCount: 3300 });
    expect(attachment.filename).toMatch(/\.zip$/);
    expect(parseCsv(await unzipFirstFile(attachment.content))).toHaveLength(3300);
  });
});
