import querystring from 'node:querystring';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import { ApiError } from '../errors.js';
import { apiSpecification } from './apiSpecification.js';

const MAX_JSON_SIZE = '64kb';
const MAX_FORM_SIZE = '8kb';
const MAX_UPLOAD_SIZE = '5mb';
const MAX_DRAINED_BYTES = 64 * 1024 * 1024;

/** Parses a query string. A parameter without a value, such as `search=`, counts as absent. */
export function parseQuery(queryString) {
  const entries = Object.entries(querystring.parse(queryString ?? ''));
  return Object.fromEntries(entries.filter(([, value]) => value !== ''));
}

/**
 * The body parsers read an oversized body to its end before they answer, so that a client that is
 * still uploading can read the 413. Beyond MAX_DRAINED_BYTES the connection is closed instead.
 */
function refuseOversizedBody(request, response, next) {
  if (Number(request.headers['content-length']) > MAX_DRAINED_BYTES) {
    response.set('Connection', 'close');
    throw new ApiError('payload_too_large', `Content-Length exceeds ${MAX_DRAINED_BYTES} bytes`);
  }
  next();
}

/** The validator knows only the methods in openapi.yaml. Node still omits the response body. */
function treatHeadAsGet(request, response, next) {
  if (request.method === 'HEAD') request.method = 'GET';
  next();
}

function isAuthenticatedUpload(request) {
  return Boolean(request.caller && request.is('application/octet-stream'));
}

/** Returns middleware that parses the body and enforces openapi.yaml, its `security` included. */
export function createValidation({ validateResponses = false }) {
  return [
    refuseOversizedBody,
    treatHeadAsGet,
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
