import { executionAsyncResource } from 'node:async_hooks';

const retainedObjects = [];

/**
 * Works around a slowdown in Node 20. If a full garbage collection runs while no object of the
 * nextTick queue is alive, as loading the content causes, process.nextTick stays about five times
 * slower, and every HTTP response calls it several times. Keeping one such object prevents that.
 */
export function retainTickObject() {
  process.nextTick(() => retainedObjects.push(executionAsyncResource()));
}
