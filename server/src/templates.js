import { readFileSync } from 'node:fs';
import Handlebars from 'handlebars';

/** Compiles the Handlebars file at `fileUrl`. Values are HTML-escaped unless `noEscape` is set. */
export function compileTemplate(fileUrl, options) {
  return Handlebars.compile(readFileSync(fileUrl, 'utf8'), options);
}
