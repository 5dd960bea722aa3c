import { defineSecret, defineString } from 'firebase-functions/params';

export const PLATFORM_BASE_URL = defineString('PLATFORM_BASE_URL');
export const FUNCTIONS_BASE_URL = defineString('FUNCTIONS_BASE_URL');
export const EMAIL_SENDER = defineString('EMAIL_SENDER');

export const PLATFORM_API_TOKEN = defineSecret('PLATFORM_API_TOKEN');
export const PLATFORM_WEBHOOK_SECRET = defineSecret('PLATFORM_WEBHOOK_SECRET');
export const SMTP_URL = defineSecret('SMTP_URL');
export const URL_SIGNING_SECRET = defineSecret('URL_SIGNING_SECRET');
