import { en } from './locales/en';

/** Every text that users see or hear. Another locale must have the same shape. */
export const messages: typeof en = en;
