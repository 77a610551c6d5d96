import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isChiefAdmin } from '../access/access.js';
import { MAX_ATTACHMENT_BYTES, writeReportAttachment } from './reportAttachment.js';
import { formatCsvHeader, formatCsvRows } from './reportCsv.js';

export const REPORT_JOB = { type: 'report', lane: 'report' };

/** Small batches bound both the memory in use and the time for which the event loop is blocked. */
const BATCH_SIZE = 200;
const SMTP_MESSAGE_TOO_LARGE = 552;
const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

function createMessage({ report, organisation, recipient, rowCount, attachment }) {
  const dateRange = DATE_FORMAT.formatRange(new Date(report.from), new Date(report.to));
  return {
    to: recipient.email,
    subject: `Temperature report, ${dateRange}`,
    heading: 'Your report is attached',
    paragraphs: [`Here are the temperature records you asked for from ${organisation.name}.`],
    details: [
      { label: 'Dates', value: dateRange },
      { label: 'Group', value: report.groupName ?? 'All groups' },
      { label: 'Readings', value: rowCount.toLocaleString('en-GB') },
      { label: 'Timezone', value: organisation.timezone },
    ],
    footnote: 'This report contains health information. Store and share it with care.',
    attachments: [{ filename: attachment.filename, path: attachment.path }],
  };
}

export function createReportJobHandler(
  { repositories, mailer },
  { maxAttachmentBytes = MAX_ATTACHMENT_BYTES } = {},
) {
  /** Returns the requester while they are an active chief administrator. */
  async function findRecipient({ orgId, requestedById }) {
    const person = await repositories.people.findById(orgId, requestedById);
    return person?.status === 'active' && isChiefAdmin(person) ? person : undefined;
  }

  async function writeReport(report, timezone, directory) {
    let rowCount = 0;
    async function* generateCsvChunks() {
      yield formatCsvHeader();
      let readings = [];
      do {
        const page = { after: readings.at(-1), limit: BATCH_SIZE };
        readings = await repositories.reports.listReadings(report.orgId, report, page);
        rowCount += readings.length;
        yield formatCsvRows(readings, timezone);
      } while (readings.length === BATCH_SIZE);
    }
    const baseName = `thermoroll-${report.from}-to-${report.to}`;
    const attachment = await writeReportAttachment(generateCsvChunks(), directory, baseName);
    return { attachment, rowCount };
  }

  /** Writes and mails `report`, and returns the changes that record the outcome. */
  async function sendReport(report, organisation, directory) {
    const { attachment, rowCount } = await writeReport(report, organisation.timezone, directory);
    if (attachment.byteCount > maxAttachmentBytes) {
      return { status: 'failed', error: 'report_too_large' };
    }
    // Checked last, because the requester's role can change while a large file is written.
    const recipient = await findRecipient(report);
    if (!recipient) return { status: 'failed', error: 'requester_not_chief_admin' };

    await mailer.send(createMessage({ report, organisation, recipient, rowCount, attachment }));
    return { status: 'sent', rowCount };
  }

  return {
    // About 13 minutes of retries, because the requester is waiting for the outcome.
    maxAttempts: 10,

    async run({ orgId, reportId }) {
      const organisation = await repositories.organisations.findById(orgId);
      const report = await repositories.reports.findById(orgId, reportId);
      if (report?.status !== 'queued') return;

      const directory = await mkdtemp(path.join(tmpdir(), 'thermoroll-report-'));
      try {
        const outcome = await sendReport(report, organisation, directory);
        await repositories.reports.update(orgId, reportId, outcome);
      } finally {
        await rm(directory, { recursive: true, force: true });
      }
    },

    async onFailure({ orgId, reportId }, { responseCode }) {
      const error =
        responseCode === SMTP_MESSAGE_TOO_LARGE ? 'report_too_large' : 'delivery_failed';
      await repositories.reports.update(orgId, reportId, { status: 'failed', error });
    },
  };
}
