import express from 'express';
import { createTokenIssuer } from '../src/auth/tokenIssuer.js';
import { invitePeople } from '../src/invitations/invitePeople.js';
import { createOrganisation } from './scenario.js';
import { createScenarioContent } from './scenarioContent.js';
import { getMailLink } from './smtpSink.js';

function toMailView(message) {
  return {
    to: message.to.text,
    subject: message.subject,
    text: message.text,
    html: message.html,
    link: getMailLink(message),
    attachments: message.attachments.map(({ filename, contentType, content }) => ({
      filename,
      contentType,
      contentBase64: content.toString('base64'),
    })),
  };
}

/** Gives each person with a sign-in a token pair, and each invited person an invitation. */
function completePeople(dependencies, people) {
  const tokenIssuer = createTokenIssuer(dependencies);
  return dependencies.runInTransaction(async (transaction) => {
    for (const person of people.filter(({ sessionId }) => sessionId)) {
      const session = { personId: person.id, sessionId: person.sessionId, parentId: null };
      Object.assign(person, await tokenIssuer.issueTokens(transaction, session));
    }
    const invitedPeople = people.filter(({ status }) => status === 'invited');
    await invitePeople(transaction, invitedPeople, { now: dependencies.clock.now() });
  });
}

/** The HTTP API through which the app's tests arrange and inspect a test server. */
export function createControlApp({ localServer, smtpSink, runDueJobs }) {
  const { dependencies } = localServer;
  const app = express().use(express.json({ limit: '5mb' }));

  app.post('/organisations', async (request, response) => {
    const { readings, absences, itineraries, announcements, ...scenario } = request.body ?? {};
    const created = await createOrganisation(dependencies, scenario);
    await completePeople(dependencies, Object.values(created.people));
    const content = { readings, absences, itineraries, announcements };
    const records = await createScenarioContent(localServer, created, content);
    response.status(201).json({ ...created, ...records });
  });

  app.get('/mail', async (request, response) => {
    await runDueJobs();
    response.json(smtpSink.getMail(request.query.to).map(toMailView));
  });

  app.put('/smtp', (request, response) => {
    smtpSink.setRefusalCode(request.body.refusalCode);
    response.status(204).end();
  });

  app.put('/clock', (request, response) => {
    dependencies.clock.set(request.body.now ?? Date.now());
    response.status(204).end();
  });

  app.post('/jobs/run', async (request, response) => {
    await runDueJobs();
    response.status(204).end();
  });

  app.use((error, request, response, _next) => response.status(500).json({ message: error.stack }));
  return app;
}
