export interface PackageLicense {
  name: string;
  /** SPDX expression. */
  license: string;
  text: string;
}

interface LicenseCatalog {
  packages: { name: string; license: string; paragraphIndexes: number[] }[];
  paragraphs: string[];
}

/**
 * Stores each distinct paragraph once, since most texts differ only in their copyright line.
 * Line breaks within a paragraph are removed, so that it wraps to the screen.
 */
export function createLicenseCatalog(packageLicenses: PackageLicense[]): LicenseCatalog {
  const sortedLicenses = [...packageLicenses].sort((first, second) =>
    first.name.localeCompare(second.name, 'en', { ignorePunctuation: true }),
  );
  const paragraphs = [...new Set(sortedLicenses.flatMap(({ text }) => splitParagraphs(text)))];
  const packages = sortedLicenses.map(({ name, license, text }) => ({
    name,
    license,
    paragraphIndexes: splitParagraphs(text).map((paragraph) => paragraphs.indexOf(paragraph)),
  }));
  return { packages, paragraphs };
}

/** Splits at blank lines and horizontal rules. */
function splitParagraphs(text: string): string[] {
  return text
    .split(/\n[\s=-]*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}
