/** Keeps the rows in which any of `columnNames` contains `text`. Wildcards in `text` are literal. */
export function whereContains(query, columnNames, text) {
  const pattern = `%${text.replace(/[\\%_]/g, '\\$&')}%`;
  query.where((condition) => {
    for (const columnName of columnNames) condition.orWhere(columnName, 'like', pattern);
  });
}
