import { runInThisContext } from 'node:vm';

/** Replaces Expo's `fetch`, whose native half is a stub under Jest, with Node's own. */
export function installNodeFetch() {
  globalThis.fetch = runInThisContext('fetch');
}
