const DEFAULT_SIZE = '390x844';
/** Shorter phones have a home button, square corners and a plain status bar. */
const MIN_EDGE_TO_EDGE_LENGTH = 780;

export interface PhoneScreen {
  width: number;
  height: number;
  topInset: number;
  bottomInset: number;
  sideInset: number;
  cornerRadius: number;
}

/** An iPhone hides its status bar in landscape. */
const SAFE_AREAS = {
  edgeToEdge: {
    portrait: { topInset: 50, bottomInset: 28, sideInset: 0 },
    landscape: { topInset: 0, bottomInset: 21, sideInset: 50 },
  },
  homeButton: {
    portrait: { topInset: 20, bottomInset: 0, sideInset: 0 },
    landscape: { topInset: 0, bottomInset: 0, sideInset: 0 },
  },
};

/** `size` is `WIDTHxHEIGHT` in points. */
export function parsePhoneScreen(size: string = DEFAULT_SIZE): PhoneScreen {
  if (!/^\d{3,4}x\d{3,4}$/.test(size)) {
    throw new Error(`size must be WIDTHxHEIGHT, such as ${DEFAULT_SIZE}, received "${size}"`);
  }
  const [width, height] = size.split('x').map(Number);
  const orientation = width > height ? 'landscape' : 'portrait';
  return Math.max(width, height) >= MIN_EDGE_TO_EDGE_LENGTH
    ? { width, height, ...SAFE_AREAS.edgeToEdge[orientation], cornerRadius: 44 }
    : { width, height, ...SAFE_AREAS.homeButton[orientation], cornerRadius: 0 };
}
