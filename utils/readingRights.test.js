import { describeRestriction, getReadingRights } from './readingRights';

const MEMBER = { id: 'mei', role: 'member' };
const GROUP_ADMIN = { id: 'daniel', role: 'groupAdmin' };
const CHIEF_ADMIN = { id: 'grace', role: 'chiefAdmin' };

const CREATED_AT = '2026-03-10T07:00:00.000Z';
const DEADLINE_MS = Date.parse('2026-03-11T07:00:00.000Z');
const EXPIRED_MS = DEADLINE_MS + 1;

const FULL_RIGHTS = { canEdit: true, canDelete: true, restriction: null };
const NO_RIGHTS = { canEdit: false, canDelete: false };

const getRights = (viewer, nowMs, fields) =>
  getReadingRights(
    { personId: 'mei', enteredById: 'mei', createdAt: CREATED_AT, ...fields },
    viewer,
    nowMs,
  );

describe('getReadingRights', () => {
  test('lets the author edit and delete until 24 hours after createdAt', () => {
    expect(getRights(MEMBER, DEADLINE_MS)).toEqual(FULL_RIGHTS);
  });

  test('refuses the author once the edit window has expired', () => {
    expect(getRights(MEMBER, EXPIRED_MS)).toEqual({
      ...NO_RIGHTS,
      restriction: 'editWindowExpired',
    });
  });

  test('does not measure the edit window from measuredAt', () => {
    expect(getRights(MEMBER, DEADLINE_MS, { measuredAt: '2026-01-01T07:00Z' })).toEqual(
      FULL_RIGHTS,
    );
  });

  test('keeps an unsent reading editable', () => {
    expect(getRights(MEMBER, EXPIRED_MS, { createdAt: null })).toEqual(FULL_RIGHTS);
  });

  test('gives a proxy reading to the administrator who entered it', () => {
    expect(getRights(GROUP_ADMIN, DEADLINE_MS, { enteredById: 'daniel' })).toEqual(FULL_RIGHTS);
  });

  test.each([
    ['the subject of a proxy reading', MEMBER, 'daniel'],
    ['a group administrator who did not enter it', GROUP_ADMIN, 'mei'],
  ])('refuses %s', (_name, viewer, enteredById) => {
    expect(getRights(viewer, DEADLINE_MS, { enteredById })).toEqual({
      ...NO_RIGHTS,
      restriction: 'enteredByOther',
    });
  });

  test.each(['mei', 'grace'])(
    'lets a chief administrator only delete an old reading by %s',
    (enteredById) => {
      expect(getRights(CHIEF_ADMIN, EXPIRED_MS, { enteredById })).toMatchObject({
        canEdit: false,
        canDelete: true,
      });
    },
  );

  test('allows nothing on a deleted reading', () => {
    expect(
      getRights(CHIEF_ADMIN, DEADLINE_MS, { enteredById: 'grace', deleted: true }),
    ).toMatchObject(NO_RIGHTS);
  });
});

describe('describeRestriction', () => {
  test('sends a member to a chief administrator', () => {
    expect(describeRestriction(getRights(MEMBER, EXPIRED_MS))).toMatch(
      /more than 24 hours ago.*ask a chief administrator/,
    );
  });

  test('tells a chief administrator that deletion remains', () => {
    expect(describeRestriction(getRights(CHIEF_ADMIN, EXPIRED_MS))).toMatch(
      /^Only the person who entered.*you can delete it/,
    );
  });
});
