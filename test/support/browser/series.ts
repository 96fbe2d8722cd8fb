import type { Page } from '@playwright/test';

/** Starts noting what each frame shows of a flash. The function returned gives the changes so far. */
export async function watchFlash(page: Page) {
  const changes = await page.evaluateHandle(() => {
    const seen: { text: string | null; at: number }[] = [];
    // A message posted during a frame is handled just after that frame is painted.
    const painted = new MessageChannel();
    painted.port1.onmessage = () => {
      const text = document.querySelector('[data-testid=flash]')?.textContent ?? null;
      if (seen.length > 0 ? text !== seen.at(-1)?.text : text)
        seen.push({ text, at: performance.now() });
    };
    // Anonymous, because tsx wraps a named function in a helper that the page does not have.
    void (async () => {
      for (;;) {
        await new Promise(requestAnimationFrame);
        painted.port2.postMessage(null);
      }
    })();
    return seen;
  });
  /** An empty text is a blank between numbers, and null is the end of a series. */
  return () => changes.jsonValue();
}

/** Gives the page a voice that takes `ms` to say anything. The function returned gives what it said. */
export async function standInVoice(page: Page, ms: number) {
  const said = await page.evaluateHandle((length) => {
    const lines: { text: string; overlapped: boolean; inLeadIn: boolean }[] = [];
    let speaking = 0;
    Object.assign(speechSynthesis, {
      getVoices: () => [{ lang: 'en-GB', name: 'Stand-in', voiceURI: 'stand-in' }],
      speak(utterance: SpeechSynthesisUtterance) {
        const inLeadIn = document.querySelector('[data-testid=lead-in]') !== null;
        lines.push({ text: utterance.text, overlapped: speaking++ > 0, inLeadIn });
        setTimeout(() => {
          speaking--;
          utterance.dispatchEvent(new Event('end'));
        }, length);
      },
    });
    return lines;
  }, ms);
  return () => said.jsonValue();
}
