import querystring from 'node:querystring';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import { apiSpecification } from './apiSpecification.js';

const MAX_JSON_SIZE = '64kb';
const MAX_FORM_SIZE = '8kb';
const MAX_UPLOAD_SIZE = '5mb';

/** Parses a query string. A parameter without a value, such as `search=`, counts as absent. */
export function parseQuery(queryString) {
  const entries = Object.entries(querystring.parse(queryString ?? ''));
  return Object.fromEntries(entries.filter(([, value]) => value !== ''));
}

function isAuthenticatedUpload(request) {
  return Boolean(request.caller && request.is('application/octet-stream'));
}

/** Returns middleware that parses the body and enforces openapi.yaml, its `security` included. */
export function createValidation({ validateResponses = false }) {
  return [
    express.json({ limit: MAX_JSON_SIZE }),
    express.urlencoded({ limit: MAX_FORM_SIZE }),
    express.raw({ limit: MAX_UPLOAD_SIZE, type: isAuthenticatedUpload }),
    OpenApiValidator.middleware({
      // The validator modifies the document that it is given.
      apiSpec: structuredClone(apiSpecification),
      // The default mode accepts dates that do not exist, such as 30 February.
      ajvFormats: { mode: 'full' },
      fileUploader: false,
      validateResponses,
      validateSecurity: { handlers: { bearerAuth: (request) => Boolean(request.caller) } },
    }),
  ];
}
