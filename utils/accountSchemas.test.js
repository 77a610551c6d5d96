import { createRegistrationRequest, registrationSchema } from './accountSchemas';

const createValues = (overrides) => ({
  isPersonal: false,
  orgName: '',
  orgType: 'school',
  applicantName: ' 王小明 ',
  email: ' Mei.Lin@Example.org ',
  password: 'long enough',
  ...overrides,
});

describe('registration', () => {
  it('requires a name for an organisation', () => {
    const { error } = registrationSchema.safeParse(createValues());

    expect(error.issues.map(({ path }) => path)).toEqual([['orgName']]);
  });

  it('names a personal organisation after the applicant', () => {
    const values = registrationSchema.parse(createValues({ isPersonal: true }));

    expect(createRegistrationRequest(values, 'Asia/Taipei')).toEqual({
      isPersonal: true,
      orgName: '王小明',
      orgType: 'other',
      applicantName: '王小明',
      email: 'mei.lin@example.org',
      password: 'long enough',
      timezone: 'Asia/Taipei',
    });
  });
});
