import supertest from 'supertest';
import { apiSpecification } from '../../../src/http/apiSpecification.js';

/** Follows `$ref` within openapi.yaml. */
export function resolveReference(node) {
  const keys = node.$ref?.split('/').slice(1);
  return keys ? keys.reduce((parent, key) => parent[key], apiSpecification) : node;
}

/** Every operation in openapi.yaml. */
export const API_OPERATIONS = Object.entries(apiSpecification.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => {
    const [contentType, media] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
    return {
      operationId: operation.operationId,
      method,
      path,
      isPublic: operation.security?.length === 0,
      parameters: (operation.parameters ?? []).map(resolveReference),
      contentType,
      bodySchema: media?.schema,
    };
  }),
);

/** Calls `operation` as `person`, or anonymously when `person` is undefined. */
export function callOperation(server, operation, person, { id, query = {}, body }) {
  const path = operation.path.replace('{id}', encodeURIComponent(id));
  const request = supertest(server.url)[operation.method](path).query(query);
  if (person) request.auth(server.getAccessToken(person), { type: 'bearer' });
  return body === undefined ? request : request.type(operation.contentType).send(body);
}
