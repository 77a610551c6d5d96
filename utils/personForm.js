import { z } from 'zod';

import { ROLE_LABELS } from '../data/labels';
import { MAX_REFERENCE_NUMBER_LENGTH } from '../data/limits';
import {
  createOptionalTextSchema,
  emailSchema,
  nameSchema,
  optionalEmailSchema,
} from './fieldSchemas';

const convertEmptyToNull = (text) => text || null;

export const personSchema = z.object({
  name: nameSchema,
  email: optionalEmailSchema.transform(convertEmptyToNull),
  role: z.enum(Object.keys(ROLE_LABELS)),
  groupId: z.string().nullable(),
  referenceNumber: createOptionalTextSchema(MAX_REFERENCE_NUMBER_LENGTH).transform(
    convertEmptyToNull,
  ),
});

export const invitationSchema = personSchema.extend({ email: emailSchema });

/** The field that shows each error code that the server sends without a `field`. */
export const PERSON_ERROR_FIELDS = { account_exists: 'email', last_chief_admin: 'role' };

export const getPersonFormValues = ({ name, email, role, groupId, referenceNumber }) => ({
  name: name ?? '',
  email: email ?? '',
  role: role ?? 'member',
  groupId: groupId ?? null,
  referenceNumber: referenceNumber ?? '',
});
