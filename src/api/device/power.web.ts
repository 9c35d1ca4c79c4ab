/** Browsers do not tell of low-power mode. */
export function useLowPowerMode(): boolean {
  return false;
}
