import getInitials from './getInitials';

test.each([
  ['Mei Lin', 'ML'],
  ['  maria de la cruz ', 'MC'],
  ['Cher', 'C'],
  ['王小明', '王'],
  ['𠮷田 太郎', '𠮷太'],
  ['😀 Ben Carter', 'BC'],
  ['😀', '😀'],
  ['', ''],
])('abbreviates "%s" as "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
