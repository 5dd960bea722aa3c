import { z } from 'zod';
import { normalizedTextSchema, TEXT_LIMITS } from './fields.js';
import { DEFAULT_LANGUAGE, LANGUAGES } from './languages.js';

export const STALLED_TASK_MINUTES = { min: 5, max: 240, default: 30 };

export const createManagerSchema = z.object({
  language: z.enum(LANGUAGES).default(DEFAULT_LANGUAGE),
});

export const profileSchema = z.object({
  displayName: normalizedTextSchema
    .min(1, 'name_required')
    .max(TEXT_LIMITS.maxNameLength, 'name_too_long'),
});
