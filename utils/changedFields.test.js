import { getChangedFields } from './changedFields';

test('returns only the fields whose values differ', () => {
  const previous = { name: 'Class 7B', adminIds: ['a'], groupId: 'g' };
  const next = { name: 'Class 7B', adminIds: ['a'], groupId: null };

  expect(getChangedFields(previous, next)).toEqual({ groupId: null });
});
