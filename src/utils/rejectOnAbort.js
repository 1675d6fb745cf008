/** Settles like `promise`, but rejects as soon as `signal`, which is optional, is aborted. */
export function rejectOnAbort(promise, signal) {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () => reject(new Error('The operation was aborted'));
    if (signal?.aborted) rejectAsAborted();
    signal?.addEventListener('abort', rejectAsAborted);
    promise
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', rejectAsAborted));
  });
}
