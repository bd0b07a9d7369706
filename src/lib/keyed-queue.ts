export interface KeyedQueue {
  /** Runs `task` after the earlier tasks of `key`. `task` must handle its own errors. */
  enqueueTask(key: string, task: () => Promise<void>): Promise<void>;
  listPendingKeys(): string[];
}

/** Tasks with the same key run in order, and tasks with different keys run concurrently. */
export function createKeyedQueue(): KeyedQueue {
  const lastTasks = new Map<string, Promise<void>>();

  return {
    async enqueueTask(key, task) {
      const completion = (lastTasks.get(key) ?? Promise.resolve()).then(task);
      lastTasks.set(key, completion);
      await completion;
      if (lastTasks.get(key) === completion) lastTasks.delete(key);
    },
    listPendingKeys: () => [...lastTasks.keys()],
  };
}
