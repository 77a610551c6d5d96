/** Phones type a curly apostrophe, and spreadsheets a straight one. */
export function getSpellings(text) {
  return [...new Set(["'", '’'].map((apostrophe) => text.replace(/['‘’]/g, apostrophe)))];
}

/** Keeps the rows in which any of `columnNames` contains `text`. Wildcards in `text` are literal. */
export function whereContains(query, columnNames, text) {
  query.where((condition) => {
    for (const spelling of getSpellings(text)) {
      const pattern = `%${spelling.replace(/[\\%_]/g, '\\$&')}%`;
      for (const columnName of columnNames) condition.orWhere(columnName, 'like', pattern);
    }
  });
}
