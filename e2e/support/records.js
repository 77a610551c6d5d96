const createReading = (person, valueC, measuredAt, fields) => ({
  person,
  valueC,
  measuredAt,
  ...fields,
});

/** Two classes with readings today, Tuesday 10 March, and on the Tuesday before. */
export const createRecordsScenario = (server) =>
  server.createOrganisation({
    groups: {
      a: { name: 'Class 7B', dailyDeadline: '07:30' },
      b: { name: 'Class 9C', dailyDeadline: '08:30' },
    },
    people: Object.fromEntries(
      Object.entries({
        chief: { name: 'Grace Adeyemi' },
        admin: { name: 'Daniel Okafor', role: 'groupAdmin', group: 'a' },
        amara: { name: 'Amara Diallo', group: 'a', referenceNumber: '00417' },
        ben: { name: 'Ben Carter', group: 'a' },
        sofia: { name: 'Sofia Rossi', group: 'b' },
        tom: { name: 'Tom Nguyen', group: 'b' },
        ivy: { name: 'Ivy Chen', group: 'b' },
      }).map(([key, person]) => [key, { ...person, joinedDate: '2026-01-05' }]),
    ),
    readings: [
      createReading('ben', 38.4, '2026-03-03T07:10:00Z'),
      createReading('sofia', 36.7, '2026-03-03T07:20:00Z'),
      createReading('sofia', 36.6, '2026-03-10T07:20:00Z'),
      createReading('tom', 38.1, '2026-03-10T07:25:00Z', { symptoms: ['cough', 'soreThroat'] }),
      createReading('amara', 36.4, '2026-03-10T07:40:00Z', { enteredBy: 'admin' }),
    ],
    absences: [{ person: 'ivy' }],
  });

/** The rows of the Records list, each of which shows a value. */
export const getRecordRows = (page) => page.getByRole('button', { name: /\d\.\d°/ });
