import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../../src/dates.js';
import { createReportJobHandler } from '../../../src/reports/reportJob.js';
import { createSchool, updatePerson } from '../../support/readings.js';
import { exportReport, getReport, postReport } from '../../support/reports.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

describe('POST /reports', () => {
  it('queues a report of 31 days', async () => {
    const { people, groups } = await createSchool(server);

    const { body } = await postReport(server, people.chief, {
      from: '2026-02-09',
      groupId: groups.a.id,
    }).expect(202);

    expect(body).toMatchObject({ status: 'queued', groupName: 'Class A', rowCount: null });
    expect(await getReport(server, people.chief, body.id)).toEqual(body);
  });

  it.each([
    ['2026-02-08', 'date_span_exceeded'],
    ['2026-03-12', 'invalid_date_range'],
  ])('refuses a start of %s with %s', async (from, code) => {
    const { people } = await createSchool(server);

    expect((await postReport(server, people.chief, { from }).expect(422)).body.code).toBe(code);
  });

  it('refuses a group administrator', async () => {
    const { people } = await createSchool(server);

    await postReport(server, people.admin).expect(403);
  });

  it("does not find another organisation's group or report", async () => {
    const [{ people }, otherSchool] = [await createSchool(server), await createSchool(server)];
    const { body } = await postReport(server, otherSchool.people.chief);

    await postReport(server, people.chief, { groupId: otherSchool.groups.a.id }).expect(404);
    await server.as(people.chief).get(`/reports/${body.id}`).expect(404);
  });
});

describe('GET /reports', () => {
  it("pages through the caller's reports, newest first", async () => {
    const { people } = await createSchool(server, { people: { deputy: { role: 'chiefAdmin' } } });
    for (const from of ['2026-03-01', '2026-03-02', '2026-03-03'])
      await postReport(server, people.chief, { from });
    await postReport(server, people.deputy);

    const { body: firstPage } = await server.as(people.chief).get('/reports', { limit: 2 });
    const { body: lastPage } = await server
      .as(people.chief)
      .get('/reports', { cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ from: '2026-03-03' }, { from: '2026-03-02' }]);
    expect(lastPage).toMatchObject({ items: [{ from: '2026-03-01' }], nextCursor: null });
  });
});

describe('the report job', () => {
  it.each([{ role: 'groupAdmin' }, { status: 'deactivated' }])(
    'sends nothing after the requester changes to %j',
    async (changes) => {
      const { people } = await createSchool(server, { people: { deputy: { role: 'chiefAdmin' } } });
      const { body } = await postReport(server, people.chief);

      await updatePerson(server, people.chief, changes);
      await server.runDueJobs();

      expect(server.getMail(people.chief.email)).toEqual([]);
      expect(await getReport(server, people.deputy, body.id)).toMatchObject({
        status: 'failed',
        error: 'requester_not_chief_admin',
      });
    },
  );

  it('sends nothing when it runs again after the report was sent', async () => {
    const { people } = await createSchool(server);
    const { report } = await exportReport(server, people.chief);

    await createReportJobHandler(server.dependencies).run({
      orgId: report.orgId,
      reportId: report.id,
    });

    expect(server.getMail(people.chief.email)).toHaveLength(1);
  });

  it('stays queued through a temporary SMTP failure, then is sent', async () => {
    const { people } = await createSchool(server);
    server.smtpSink.setRefusalCode(451);
    const { report } = await exportReport(server, people.chief);
    expect(report.status).toBe('queued');

    server.smtpSink.setRefusalCode(null);
    server.clock.advance(HOUR_MS);
    await server.runDueJobs();

    expect((await getReport(server, people.chief, report.id)).status).toBe('sent');
  });

  it.each([
    [552, 'report_too_large'],
    [550, 'delivery_failed'],
  ])('fails on the SMTP reply %d with %s', async (replyCode, error) => {
    const { people } = await createSchool(server);
    server.smtpSink.setRefusalCode(replyCode);

    const { report } = await exportReport(server, people.chief);

    expect(report).toMatchObject({ status: 'failed', error });
  });

  it('fails without sending when the attachment exceeds the size limit', async () => {
    const { people } = await createSchool(server);
    const { body } = await postReport(server, people.chief);
    const handler = createReportJobHandler(server.dependencies, { maxAttachmentBytes: 100 });

    await handler.run({ orgId: body.orgId, reportId: body.id });

    expect(server.getMail(people.chief.email)).toEqual([]);
    expect((await getReport(server, people.chief, body.id)).error).toBe('report_too_large');
  });
});
