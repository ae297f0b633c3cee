const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function useTextScale(): number {
  return scale;
}
