import type { Locality, Place, SearchRequest } from '@pacenote/contract';
import { Piscina } from 'piscina';

/** Runs searches, which are synchronous, off the event loop that serves routes and `/health`. */
export class SearchThread {
  private readonly pool: Piscina;

  constructor(databasePath: string) {
    this.pool = new Piscina({
      filename: new URL('searchWorkerEntry.mjs', import.meta.url).href,
      workerData: { databasePath },
      // A thread that started later could open the file of a newer import.
      minThreads: 1,
      maxThreads: 1,
    });
  }

  findPlaces(request: SearchRequest): Promise<Place[]> {
    return this.pool.run(request, { name: 'findPlaces' });
  }

  listLocalities(): Promise<Locality[]> {
    return this.pool.run(undefined, { name: 'listLocalities' });
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }
}
