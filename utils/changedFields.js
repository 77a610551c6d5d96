/**
 * Returns the fields of `next` whose JSON value differs in `previous`. A PATCH limited to them
 * does not overwrite another administrator's change to the other fields.
 */
export const getChangedFields = (previous, next) =>
  Object.fromEntries(
    Object.entries(next).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(previous[name]),
    ),
  );
