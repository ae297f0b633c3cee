/** Calls back once the coming frame has been drawn, as the next begins. Gives the function that cancels it. */
export function afterPaint(callback: () => void): () => void {
  let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(() => callback())));
  return () => cancelAnimationFrame(frame);
}
