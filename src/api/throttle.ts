/** Runs a task at once when idle. For the next `intervalMs` it keeps only the latest task. */
export function createThrottle(intervalMs: number) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let pendingTask: (() => void) | undefined;

  /** Drops the pending task and returns to idle. */
  function cancel() {
    clearTimeout(timer);
    timer = undefined;
    pendingTask = undefined;
  }

  function runPendingTask() {
    const task = pendingTask;
    cancel();
    if (task) scheduleTask(task);
  }

  function scheduleTask(task: () => void) {
    if (timer !== undefined) {
      pendingTask = task;
      return;
    }
    timer = setTimeout(runPendingTask, intervalMs);
    task();
  }

  return { scheduleTask, cancel };
}
