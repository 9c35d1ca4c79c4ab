/** A browser downloads it. */
export async function shareImage(name: string, png: Uint8Array): Promise<void> {
  const href = URL.createObjectURL(new Blob([png.slice()], { type: 'image/png' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
