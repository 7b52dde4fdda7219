// `node --import tsx` registers its loader on the main thread only.
import { register } from 'tsx/esm/api';

register();

export const { findPlaces, listLocalities } = await import('./searchWorker.ts');
