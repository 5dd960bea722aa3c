import { createPhoneSchema, emailSchema, passwordSchema } from '@vouchline/domain/signIn';
import { z } from 'zod';

export const emailFormSchema = z.object({ email: emailSchema });

export function createPhoneFormSchema(country) {
  return z.object({ phone: createPhoneSchema(country) });
}

// The length limits apply to a new password only: a reset link can set a shorter one.
export const currentPasswordFormSchema = z.object({
  password: z.string().min(1, 'password_required'),
});

export const CREDENTIAL_FORM_SCHEMAS = {
  signIn: emailFormSchema.extend(currentPasswordFormSchema.shape),
  signUp: emailFormSchema.extend({ password: passwordSchema }),
};
