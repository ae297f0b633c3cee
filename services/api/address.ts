export function serverAddress(): string | undefined {
  return process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
}
