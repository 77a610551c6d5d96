import { readFileSync } from 'node:fs';
import Handlebars from 'handlebars';

const handlebars = Handlebars.create();

// Handlebars escapes `=`, which a quoted attribute does not need and link rewriters mishandle.
handlebars.registerHelper(
  'escapeUrl',
  (url) => new handlebars.SafeString(handlebars.escapeExpression(url).replaceAll('&#x3D;', '=')),
);

/** Compiles the Handlebars file at `fileUrl` into a function that HTML-escapes every value. */
export function compileTemplate(fileUrl) {
  return handlebars.compile(readFileSync(fileUrl, 'utf8'));
}
