declare module '@mapbox/geocoder-abbreviations' {
  interface TokenGroup {
    /** Interchangeable spellings, such as "Av", "Ave" and "Avenue". */
    tokens: string[];
    type?: string;
    /** The tokens are a regular expression and its replacement. */
    regex?: boolean;
  }

  /** With a null `language`, returns the groups of each language by its code. */
  export default function getTokenGroups(
    language: null,
    includeSingletons: false,
    isAdvanced: true,
  ): Record<string, TokenGroup[]> & { global: unknown };
}
