import { beforeEach, describe, expect, it } from 'vitest';
import { createUniqueEmail } from '../../dev/scenario.js';
import { createCsv, createWorkbook } from '../support/importFiles.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
let chief;
let teacherEmail;
let classList;

beforeEach(async () => {
  const { people } = await server.createOrganisation({ isPersonal: true });
  chief = people.chief;
  teacherEmail = createUniqueEmail('teacher');
  classList = createCsv(
    'Name,Email,Class,Role,Pupil ID',
    `Ana Ruiz,${teacherEmail},7A,Teacher,`,
    '王小明,,7A,Pupil,00417',
    'Tom Baker,not an address,7B,Pupil,',
  );
});

function postFile(bytes, query = {}) {
  return server
    .as(chief)
    .post('/people/import')
    .query(query)
    .type('application/octet-stream')
    .send(bytes);
}

async function getOutcomes(bytes, query) {
  const { body } = await postFile(bytes, query).expect(200);
  return body.rows.map((row) => row.errorCode ?? row.importAction);
}

async function getBody(path, query) {
  return (await server.as(chief).get(path, query).expect(200)).body;
}

async function getRecipients() {
  await server.runDueJobs();
  return server.getMail().map(({ to }) => to.value[0].address);
}

describe('POST /people/import', () => {
  it('previews the rows and stores nothing in a dry run', async () => {
    const { body } = await postFile(classList, { dryRun: true }).expect(200);

    expect(body).toMatchObject({
      newGroupNames: ['7A'],
      rows: [
        { rowNumber: 2, name: 'Ana Ruiz', role: 'groupAdmin', importAction: 'invite' },
        { rowNumber: 3, name: '王小明', referenceNumber: '00417', importAction: 'create' },
        { rowNumber: 4, importAction: 'error', errorCode: 'email_invalid' },
      ],
    });
    expect(await getBody('/people/counts')).toMatchObject({ totalCount: 1 });
    expect((await getBody('/groups')).items).toEqual([]);
    expect(await getRecipients()).toEqual([]);
  });

  it('stores the valid rows', async () => {
    await postFile(classList).expect(200);

    expect((await getBody('/people')).items).toMatchObject([
      { name: 'Ana Ruiz', groupName: '7A', status: 'invited', role: 'groupAdmin' },
      {
        name: '王小明',
        groupName: '7A',
        status: 'active',
        referenceNumber: '00417',
        hasSignIn: false,
      },
      { id: chief.id },
    ]);
    expect((await getBody('/me')).organisation.isPersonal).toBe(false);
  });

  it('creates groups with the chosen schedule and their administrators', async () => {
    await postFile(classList, { dailyDeadline: '08:30', measurementWeekdays: '1,2,3,4,5' }).expect(
      200,
    );

    expect((await getBody('/groups')).items).toMatchObject([
      {
        name: '7A',
        dailyDeadline: '08:30',
        measurementWeekdays: [1, 2, 3, 4, 5],
        admins: [{ name: 'Ana Ruiz' }],
      },
    ]);
  });

  it('sends an invitation that can be accepted', async () => {
    await postFile(classList).expect(200);
    const token = await server.receiveLinkToken(teacherEmail);
    const acceptance = { token, name: 'Ana Ruiz', password: 'a long password' };
    const { body: tokens } = await server.anonymous
      .post('/invitations/accept', acceptance)
      .expect(200);
    const { body: me } = await server.withToken(tokens.accessToken).get('/me');

    expect(me.administeredGroups).toMatchObject([{ name: '7A' }]);
  });

  it('emails nobody when sendInvitations is false', async () => {
    const outcomes = await getOutcomes(classList, { sendInvitations: false });

    expect(outcomes).toEqual(['create', 'create', 'email_invalid']);
    expect(await getRecipients()).toEqual([]);
    expect(await getBody('/people/counts')).toEqual({ totalCount: 3, invitableCount: 1 });
  });

  it('adds and emails nobody twice when the file is sent twice at once', async () => {
    const outcomes = await Promise.all([getOutcomes(classList), getOutcomes(classList)]);

    expect(outcomes).toContainEqual(['skip', 'skip', 'email_invalid']);
    expect(await getBody('/people/counts')).toMatchObject({ totalCount: 3 });
    expect(await getRecipients()).toEqual([teacherEmail]);
  });

  it("flags the address of another organisation's account", async () => {
    const { people: outsiders } = await server.createOrganisation();

    expect(await getOutcomes(createCsv('Name,Email', `Mei Lin,${outsiders.chief.email}`))).toEqual([
      'account_exists',
    ]);
  });

  it('turns an 800-row workbook into groups, people and invitations', async () => {
    const rows = Array.from({ length: 800 }, (_, index) =>
      index < 25
        ? [`Teacher ${index}`, `Class ${index}`, createUniqueEmail('teacher'), 'Teacher']
        : [`Pupil ${index}`, `Class ${index % 25}`],
    );
    await postFile(await createWorkbook([['Name', 'Class', 'Email', 'Role'], ...rows])).expect(200);

    expect((await getBody('/groups')).items.map(({ personCount }) => personCount)).toEqual(
      Array(25).fill(32),
    );
    expect(new Set(await getRecipients()).size).toBe(25);
  });

  it.each([
    [
      'more than 10,000 rows',
      Buffer.from(`Name\n${'Mei Lin\n'.repeat(10_001)}`),
      'import_too_many_rows',
    ],
    ['more than 5 MB', Buffer.alloc(5 * 1024 * 1024 + 1, 'a'), 'payload_too_large'],
    ['an empty file', Buffer.alloc(0), 'import_header_not_found'],
  ])('refuses %s', async (_, bytes, code) => {
    expect((await postFile(bytes)).body.code).toBe(code);
  });
});
