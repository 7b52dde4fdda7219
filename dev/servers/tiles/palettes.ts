import { autoMapThemes, mapThemes } from '../../../src/theme/mapThemes';

export interface Palette {
  land: string;
  field: string;
  park: string;
  wood: string;
  water: string;
  paved: string;
  /** Indexed by the building's `id` modulo the length. */
  buildings: string[];
  buildingOutline: string;
  path: string;
  railway: string;
  minorRoad: string;
  majorRoad: string;
  highway: string;
  casing: string;
  label: string;
  strongLabel: string;
  placeLabel: string;
  parkLabel: string;
  waterLabel: string;
  halo: string;
}

/** Approximations of Mapbox's styles, keyed by `styleRef`. */
// prettier-ignore
const PALETTES = new Map<string, Palette>([
  ['mapbox/navigation-night-v1', {
    land: '#0f1122', field: '#0f1622', park: '#10261f', wood: '#0f221d', water: '#16224a', paved: '#1b1e38',
    buildings: ['#181b32', '#1a1d36', '#171a30'], buildingOutline: '#1e223d', path: '#22333a', railway: '#2e3254',
    minorRoad: '#2a2e50', majorRoad: '#3b4070', highway: '#4a5090', casing: '#0b0d1b',
    label: '#9aa5c0', strongLabel: '#e2e8f0', placeLabel: '#8d93c8', parkLabel: '#5fa889', waterLabel: '#7391d6', halo: '#0f1122',
  }],
  ['mapbox/navigation-day-v1', {
    land: '#f1f1f7', field: '#e9f0e9', park: '#d3ebd5', wood: '#c5e3ca', water: '#b9d4f5', paved: '#f8f6f6',
    buildings: ['#e4e4ee', '#e1e1ec', '#e6e6ef'], buildingOutline: '#d9d9e7', path: '#fafcfa', railway: '#bfc1d4',
    minorRoad: '#ffffff', majorRoad: '#ffffff', highway: '#fdeec2', casing: '#d3d4e4',
    label: '#565c76', strongLabel: '#1a1b2e', placeLabel: '#63669f', parkLabel: '#33704a', waterLabel: '#35609f', halo: '#fbfbfe',
  }],
  ['mapbox/dark-v11', {
    land: '#1f1f1f', field: '#20221f', park: '#222923', wood: '#202621', water: '#131313', paved: '#292929',
    buildings: ['#282828', '#2a2a2a', '#272727'], buildingOutline: '#2f2f2f', path: '#323532', railway: '#404040',
    minorRoad: '#393939', majorRoad: '#4b4b4b', highway: '#5c5854', casing: '#191919',
    label: '#a8a5a2', strongLabel: '#ece9e6', placeLabel: '#bba58f', parkLabel: '#8a9c8b', waterLabel: '#858585', halo: '#1b1b1b',
  }],
  ['mapbox/light-v11', {
    land: '#fafafa', field: '#f5f6f4', park: '#ebefe9', wood: '#e5eae4', water: '#dbdbdc', paved: '#f3f2f0',
    buildings: ['#efefef', '#ededed', '#f0f0f0'], buildingOutline: '#e6e6e6', path: '#dfe1de', railway: '#c6c6c6',
    minorRoad: '#e0e0e0', majorRoad: '#d2d2d2', highway: '#c2c2c2', casing: '#ffffff',
    label: '#595959', strongLabel: '#222222', placeLabel: '#6b6565', parkLabel: '#5f6d60', waterLabel: '#5c5f66', halo: '#fafafa',
  }],
  ['mapbox/outdoors-v12', {
    land: '#ece6d6', field: '#e0e6c3', park: '#bfe0a8', wood: '#a9d396', water: '#9ccbee', paved: '#f4efe3',
    buildings: ['#ddd5c2', '#dad1bc', '#dfd8c6'], buildingOutline: '#cfc5ae', path: '#f6f3e2', railway: '#a9a290',
    minorRoad: '#ffffff', majorRoad: '#f7d9a0', highway: '#f3b577', casing: '#cdc2a6',
    label: '#57503f', strongLabel: '#2b2618', placeLabel: '#855624', parkLabel: '#33652c', waterLabel: '#235688', halo: '#faf7ee',
  }],
  ['mapbox/satellite-streets-v12', {
    land: '#2c3324', field: '#394027', park: '#24401e', wood: '#1b3119', water: '#12303c', paved: '#4c4b41',
    buildings: ['#6b4f3f', '#75523e', '#5f4b3f', '#6b4f3f', '#5d5850'], buildingOutline: '#26261c', path: '#4d5639', railway: '#5d574c',
    minorRoad: '#54574e', majorRoad: '#77796e', highway: '#968c6c', casing: '#24281e',
    label: '#f1f1e8', strongLabel: '#ffffff', placeLabel: '#f3e3bd', parkLabel: '#b5dba0', waterLabel: '#8fc3d6', halo: '#1a1e15',
  }],
]);

/** A theme that has no palette of its own is drawn with that of the Auto theme. */
export function findPalette(styleRef: string): Palette | undefined {
  const theme = Object.values(mapThemes).find((candidate) => candidate.styleRef === styleRef);
  if (theme === undefined) return undefined;
  return PALETTES.get(styleRef) ?? PALETTES.get(autoMapThemes[theme.colorScheme].styleRef);
}
