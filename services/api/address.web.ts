/** The server that handed out the page. */
export function serverAddress(): string | undefined {
  return location.origin;
}
