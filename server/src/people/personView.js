/** Returns the fields of a loaded person that the API exposes. */
export function toPersonView(person) {
  const { joinedDate, lastRemindedAt, createdAt, erasedAt, ...view } = person;
  return view;
}

/** People are listed by group name and then by name; those without a group come last. */
export function getPersonSortKey({ groupId, groupName, name, id }) {
  return [groupId === null ? 1 : 0, groupName ?? '', name, id];
}
