import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../data/limits';
import {
  createRequiredTextSchema,
  emailSchema,
  newPasswordSchema,
  passwordSchema,
} from './fieldSchemas';

const ownNameSchema = createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter your name.');

export const organisationNameSchema = createRequiredTextSchema(
  MAX_NAME_LENGTH,
  'Enter the organisation’s name.',
);

export const loginSchema = z.object({ email: emailSchema, password: passwordSchema });

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({ password: newPasswordSchema });

export const invitationSchema = z.object({ name: ownNameSchema, password: newPasswordSchema });

export const profileSchema = z.object({ name: ownNameSchema });

export const changePasswordSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export const deleteAccountSchema = z.object({ password: passwordSchema });

const applicantShape = {
  applicantName: ownNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
};

export const registrationSchema = z.discriminatedUnion('isPersonal', [
  z.object({ isPersonal: z.literal(true), ...applicantShape }),
  z.object({
    isPersonal: z.literal(false),
    orgName: organisationNameSchema,
    orgType: z.string(),
    ...applicantShape,
  }),
]);

/** Builds the request body. A personal organisation takes the applicant's name. */
export const createRegistrationRequest = (values, timezone) => ({
  ...values,
  ...(values.isPersonal && { orgName: values.applicantName, orgType: 'other' }),
  timezone,
});
