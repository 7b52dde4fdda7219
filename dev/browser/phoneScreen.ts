const DEFAULT_SIZE = '390x844';
/** Shorter phones have a home button, square corners and a plain status bar. */
const MIN_EDGE_TO_EDGE_HEIGHT = 780;

interface PhoneScreen {
  width: number;
  height: number;
  topInset: number;
  bottomInset: number;
  cornerRadius: number;
}

/** `size` is `WIDTHxHEIGHT` in points. */
export function parsePhoneScreen(size: string = DEFAULT_SIZE): PhoneScreen {
  if (!/^\d{3}x\d{3,4}$/.test(size)) {
    throw new Error(`size must be WIDTHxHEIGHT, such as ${DEFAULT_SIZE}, received "${size}"`);
  }
  const [width, height] = size.split('x').map(Number);
  return height >= MIN_EDGE_TO_EDGE_HEIGHT
    ? { width, height, topInset: 50, bottomInset: 28, cornerRadius: 44 }
    : { width, height, topInset: 20, bottomInset: 0, cornerRadius: 0 };
}
