/** Phones have no keyboard controls; use-key.web.ts has the browser's. */
export function useKey(_code: string, _onChange: (down: boolean) => void): void {}
