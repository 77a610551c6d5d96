import { parse } from 'csv-parse/sync';
import { TODAY } from './readings.js';

export function postReport(server, chief, overrides) {
  return server
    .as(chief)
    .post('/reports', { from: '2026-03-02', to: TODAY, format: 'csv', ...overrides });
}

export async function getReport(server, chief, id) {
  return (await server.as(chief).get(`/reports/${id}`).expect(200)).body;
}

/** Requests a report, runs its job, and returns the report and the attachment that arrived. */
export async function exportReport(server, chief, overrides) {
  const { body } = await postReport(server, chief, overrides).expect(202);
  await server.runDueJobs();
  const attachment = server.getMail(chief.email).at(-1)?.attachments[0];
  return { report: await getReport(server, chief, body.id), attachment };
}

export function parseCsv(content) {
  return parse(content, { bom: true, columns: true });
}
