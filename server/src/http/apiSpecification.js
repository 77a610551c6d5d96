import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

export const apiSpecification = parse(
  readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'),
);

/** The source of input limits for code that validates values from a form or a file. */
export const apiSchemas = apiSpecification.components.schemas;
