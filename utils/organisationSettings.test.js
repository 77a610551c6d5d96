import { createNameConfirmationSchema, stepThreshold } from './organisationSettings';

describe('stepThreshold', () => {
  it('reaches each tenth from 37.0 to 38.5 exactly', () => {
    const values = [37];
    while (values.length < 16) values.push(stepThreshold(values.at(-1), 1));

    expect(values.join(' ')).toBe(
      '37 37.1 37.2 37.3 37.4 37.5 37.6 37.7 37.8 37.9 38 38.1 38.2 38.3 38.4 38.5',
    );
  });
});

describe('createNameConfirmationSchema', () => {
  const schema = createNameConfirmationSchema("St Mary's School");

  it('accepts the typographic apostrophe and trailing space that a phone keyboard inserts', () => {
    expect(schema.safeParse({ name: 'St Mary’s School ' }).success).toBe(true);
  });

  it('refuses part of the name', () => {
    expect(schema.safeParse({ name: "St Mary's" }).success).toBe(false);
  });
});
