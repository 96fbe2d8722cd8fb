/** In Chromium, NetInfo listens to estimates of the link's speed and not to these events. */
export function watchNetwork(onChange: () => void): () => void {
  const events = ['online', 'offline'];
  events.forEach((event) => window.addEventListener(event, onChange));
  return () => events.forEach((event) => window.removeEventListener(event, onChange));
}
