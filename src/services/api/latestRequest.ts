/** Keeps at most one request in flight, so a slow response never replaces a newer one. */
export class LatestRequest {
  private abortController: AbortController | null = null;

  /** Aborts the previous request. `handleResult` runs only if this one is not aborted in turn. */
  async sendRequest<Result>(
    send: (signal: AbortSignal) => Promise<Result>,
    handleResult: (result: Result) => void,
  ): Promise<void> {
    this.abortRequest();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const result = await send(signal);
    if (!signal.aborted) handleResult(result);
  }

  abortRequest(): void {
    this.abortController?.abort();
  }
}
