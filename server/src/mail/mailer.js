import nodemailer from 'nodemailer';
import { WORKER_COUNT_BY_LANE } from '../jobs/jobQueue.js';
import { renderMail } from './renderMail.js';

const CONNECT_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 120_000;
// A refusal of MAIL FROM concerns the SMTP account, such as its quota, and ends when that is fixed.
const MESSAGE_COMMANDS = ['RCPT TO', 'DATA'];

/** The SMTP server refused this recipient or message for good, so a retry cannot succeed. */
export function isPermanentMailError(error) {
  return MESSAGE_COMMANDS.includes(error.command) && error.responseCode >= 500;
}

export function createMailer({ smtpUrl, mailFrom, publicUrl }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    pool: true,
    // One connection per worker, so that no lane waits for another.
    maxConnections: Object.values(WORKER_COUNT_BY_LANE).reduce((sum, count) => sum + count),
    // The job queue does the retrying.
    maxRequeues: 0,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });

  return {
    /**
     * Sends a branded message. All of `heading`, `paragraphs`, `details` (`{ label, value }`),
     * `action` (`{ label, url }`) and `footnote` are plain text.
     */
    async send({ to, subject, attachments, ...content }) {
      await transport.sendMail({
        from: mailFrom,
        // An object is one recipient, whereas a string is parsed as an address list.
        to: { name: '', address: to },
        subject: subject.replace(/\s+/g, ' '),
        headers: { 'Auto-Submitted': 'auto-generated' },
        attachments,
        ...renderMail(content, publicUrl),
      });
    },

    close: () => transport.close(),
  };
}
