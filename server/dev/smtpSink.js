import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listen } from '../src/http/httpServer.js';

/** Starts an SMTP server on loopback that keeps the messages it receives. */
export async function startSmtpSink({ port = 0 } = {}) {
  const deliveries = [];
  let refusal = {};

  function createRefusalError(command) {
    const responseCode = refusal.command === command ? refusal.code : null;
    return responseCode && Object.assign(new Error('Refused'), { responseCode });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom: (address, session, callback) => callback(createRefusalError('MAIL FROM')),
    onRcptTo: (address, session, callback) => callback(createRefusalError('RCPT TO')),
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((message) => {
        deliveries.push({ recipients, message });
        callback();
      }, callback);
    },
  });
  // A client that disconnects abruptly, such as a killed server, is reported as an error event.
  smtpServer.on('error', () => {});
  const boundPort = await listen(smtpServer.server, '127.0.0.1', port);

  return {
    port: boundPort,
    url: `smtp://127.0.0.1:${boundPort}`,

    /** Returns the parsed messages for `recipient`, or all of them, oldest first. */
    getMail(recipient) {
      return deliveries
        .filter(({ recipients }) => recipient === undefined || recipients.includes(recipient))
        .map(({ message }) => message);
    },

    /** Answers every SMTP `command` with the reply `code`; null accepts it again. */
    setRefusalCode(code, command = 'RCPT TO') {
      refusal = { code, command };
    },

    reset() {
      deliveries.length = 0;
      refusal = {};
    },

    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

/** Returns the first URL in the plain-text part of a parsed message. */
export function getMailLink(message) {
  return message.text.match(/^https?:\/\/\S+$/m)?.[0];
}
