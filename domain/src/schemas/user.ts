import { z } from 'zod';
import { emailSchema, textSchema, timeSchema } from './common';

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: z.enum(['employee', 'associate']),
  associateCode: z.string().nullable(),
  active: z.boolean(),
  createdAt: timeSchema,
});
export type User = z.infer<typeof userSchema>;
export type Role = User['role'] | 'guest';

const givenPassword = z
  .string({ error: 'Enter your password' })
  .min(1, 'Enter your password')
  .max(200, 'That password is too long');
export const newPasswordSchema = z
  .string({ error: 'Enter a new password' })
  .min(8, 'A password needs at least 8 characters')
  .max(200, 'A password can be up to 200 characters');

export const loginSchema = z.object({ email: emailSchema, password: givenPassword });
export type Login = z.infer<typeof loginSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: givenPassword,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const inviteSchema = z.object({ email: emailSchema, displayName: textSchema('Name', 1, 80) });
export type Invite = z.infer<typeof inviteSchema>;

export const associatePatchSchema = z.object({ active: z.boolean() });

/** A generated password, shown once. */
export const issuedPasswordSchema = z.object({ user: userSchema, password: z.string() });
export type IssuedPassword = z.infer<typeof issuedPasswordSchema>;
