import * as z from 'zod';
import { WEEKDAYS } from './period';
import { PERMISSIONS } from './permissions';
import { unmarked } from './text';

export const tinSchema = z
  .string()
  .overwrite(unmarked)
  .regex(/^[0-9]{4}$/, 'must be exactly 4 digits');
export const emailSchema = z
  .string()
  .overwrite(unmarked)
  .toLowerCase()
  .max(254, { error: 'is too long for an email address', abort: true })
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'must be an email address');
export const MAX_PASSWORD_LENGTH = 1024;
const passwordSchema = z.string().min(1, 'must not be empty').max(MAX_PASSWORD_LENGTH);
export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'must be three capital letters, such as USD');

export const credentialsSchema = z.object({ tin: tinSchema, email: emailSchema, password: passwordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const sessionSchema = z.object({
  storeTin: tinSchema,
  storeName: z.string(),
  userId: z.string(),
  email: z.string(),
  role: z.string(),
  permissions: z.array(z.enum(PERMISSIONS)),
  idToken: z.string(),
  expiresAt: z.iso.datetime(),
  currency: currencySchema,
  utcOffsetMinutes: z.int().min(-1440).max(1440),
  weekStartsOn: z.literal(WEEKDAYS),
});
export type Session = z.infer<typeof sessionSchema>;
