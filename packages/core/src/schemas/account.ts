import { z } from 'zod';
import { LIMITS } from '../limits';
import { email, id } from './fields';

const password = z.string().max(LIMITS.passwordMax);

export const signInSchema = z.object({ email: email.toLowerCase(), password: password.min(1) });
export const signUpSchema = signInSchema.extend({ password: password.min(LIMITS.passwordMin) });
export type Credentials = z.infer<typeof signInSchema>;

export const sessionSchema = z.object({ token: z.string(), providerId: z.string() });
export type Session = z.infer<typeof sessionSchema>;

export const standingQuerySchema = z.object({ providerId: id });
/** What an installation knows of an account. `unknown` is the answer of one that never held it. */
export const standingSchema = z.object({ standing: z.enum(['exists', 'deleted', 'unknown']) });
export type Standing = z.infer<typeof standingSchema>['standing'];

export const accountSchema = z.object({ email: z.string(), hasRecoveryCode: z.boolean() });

const newPassword = signUpSchema.shape.password;
export const passwordProofSchema = signInSchema.pick({ password: true });
export const passwordChangeSchema = z.object({ currentPassword: signInSchema.shape.password, newPassword });

export const recoveryCodeSchema = z.object({ code: z.string().min(1).max(LIMITS.passwordMax) });
export const passwordResetSchema = recoveryCodeSchema.extend({
  email: signInSchema.shape.email,
  newPassword,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;
