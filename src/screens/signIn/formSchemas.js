import { z } from 'zod';

// The length limits apply to a new password only: a reset link can set a shorter one.
export const currentPasswordFormSchema = z.object({
  password: z.string().min(1, 'password_required'),
});
