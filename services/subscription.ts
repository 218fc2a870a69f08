/** A way to stop a subscription that may still be starting, or that fails to start. */
export function stopperOf(starting: Promise<{ remove(): void }>): () => void {
  const started = starting.catch(() => null);
  return () => void started.then((subscription) => subscription?.remove());
}
