const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 60_000;

/** Runs `work` when asked, never twice at once, and after a failure again with back-off. */
export function retrying(work: () => Promise<void>) {
  let running: Promise<void> | undefined;
  let askedAgain = false;
  let stopped = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function loop() {
    while (askedAgain && !stopped) {
      askedAgain = false;
      failures = await work().then(
        () => 0,
        () => failures + 1,
      );
    }
    running = undefined;
    if (failures === 0 || stopped) return;
    // The spread keeps a whole class from coming back in the same instant.
    const wait = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (failures - 1));
    timer = setTimeout(run, wait * (0.5 + Math.random() / 2));
  }

  function run(): Promise<void> {
    clearTimeout(timer);
    askedAgain = true;
    return (running ??= Promise.resolve().then(loop));
  }

  return {
    /** Something has changed, so the back-off starts again from its shortest wait. */
    now(): Promise<void> {
      failures = 0;
      return run();
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
