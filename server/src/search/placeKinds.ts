// Kinds of place and their names in each language, from the presets of OpenStreetMap's iD editor.
import { createRequire } from 'node:module';

import { type PlaceCategory, SHORTCUT_CATEGORIES } from '@pacenote/contract';

import type { KindPhrase } from './indexSchema';
import { foldWord, getPhraseKey, splitWords } from './tokenize';
import { groupBy } from '../groupBy';
import type { OsmTags } from '../osm/pbfReader';

/** `aliases` is separated by line breaks and `terms` by commas. */
type PresetText = Partial<Record<'name' | 'aliases' | 'terms', string>>;
type Translation = Record<string, PresetText | undefined>;

interface Preset {
  tags: Record<string, string>;
}

const require = createRequire(import.meta.url);

function readTranslationFile<Content>(name: string): Content {
  return require(`@openstreetmap/id-tagging-schema/dist/translations/${name}.min.json`);
}

function readTranslation(language: string): Translation {
  type Content = Record<string, { presets?: { presets?: Translation } }>;
  return readTranslationFile<Content>(language)[language].presets?.presets ?? {};
}

const PRESETS: Record<
  string,
  Preset
> = require('@openstreetmap/id-tagging-schema/dist/presets.min.json');
/** Presets of other keys describe how a place is built, not what it offers. */
const KIND_ID =
  /^(aeroway|amenity|craft|healthcare|highway|historic|leisure|office|public_transport|railway|shop|tourism)\/(?!yes$)/;
const KIND_IDS_BY_TAG = groupBy(
  Object.keys(PRESETS).filter((kindId) => KIND_ID.test(kindId)),
  (kindId) => Object.entries(PRESETS[kindId].tags)[0].join('='),
);

const DRIVER_STOP_IDS = new Set([
  ...SHORTCUT_CATEGORIES,
  ...['fuel', 'charging_station', 'parking', 'toilets', 'pharmacy', 'atm', 'car_wash'].map(
    (value) => `amenity/${value}`,
  ),
  'shop/supermarket',
  'highway/rest_area',
  'highway/services',
]);

/** Words that the presets lack or give to a rarer kind, as they give "gas" to bottled gas. */
const PREFERRED_NAMES: Record<string, string[] | undefined> = {
  fuel: ['fuel', 'fuel station', 'gas', 'petrol'],
  charging: ['charging', 'charger', 'ev', 'ev charger', 'ev charging', 'ev charging station'],
  parking: ['parking'],
  food: ['food'],
  groceries: ['groceries', 'grocery', 'grocery store'],
  'amenity/cafe': ['coffee', 'coffee shop'],
  'amenity/pharmacy': ['chemist'],
  'shop/chemist': ['chemist'],
  'railway/halt': ['station', 'train', 'train station', 'railway station'],
  'railway/station': ['station', 'train', 'train station', 'railway station'],
};

/** A phrase keeps only its meanings from the first of these sources that has it. */
const PHRASE_SOURCES = ['preferred', 'englishName', 'foreignName', 'relatedWord'] as const;

interface Meaning {
  key: string;
  kindId: string;
  source: (typeof PHRASE_SOURCES)[number];
}

/** Returns the id of each preset that `tags` satisfy, and `category` if it has a shortcut. */
export function findKindIds(tags: OsmTags, category: PlaceCategory): string[] {
  const presetIds = Object.entries(tags)
    .flatMap(([key, value]) => KIND_IDS_BY_TAG.get(`${key}=${value}`) ?? [])
    .filter((kindId) =>
      Object.entries(PRESETS[kindId].tags).every(([key, value]) =>
        value === '*' ? key in tags : tags[key] === value,
      ),
    );
  return [...presetIds, ...SHORTCUT_CATEGORIES.filter((shortcut) => shortcut === category)];
}

export function isDriverStop(kindId: string): boolean {
  return DRIVER_STOP_IDS.has(kindId);
}

/** The editor's names for these are regional, or meant for mappers. */
const RENAMED_KINDS: Translation = {
  'amenity/fuel': { name: 'Fuel station' },
  'amenity/parking_entrance': { name: 'Car park entrance' },
  'railway/tram_stop': { name: 'Tram stop' },
};
const LABEL_TRANSLATIONS = [RENAMED_KINDS, readTranslation('en-GB'), readTranslation('en')];

/** Returns the text of `Place.kind` for a tag, such as "Car park" for `amenity=parking`. */
export function getKindLabel(key: string, value: string): string {
  if (key === 'addr:housenumber') return 'Place';
  const label =
    LABEL_TRANSLATIONS.map((translation) => translation[`${key}/${value}`]?.name).find(Boolean) ??
    (value === 'yes' ? key : value.split(';')[0]).replaceAll('_', ' ');
  // The editor tells "Hospital Grounds" from the building, and "Pharmacy Counter" from the shop.
  return label
    .replace(/ (Grounds|Counter|Feature)$| [(/].*$/, '')
    .replace(/(?<=[ -])\p{Lu}(?=\p{Ll})/gu, (letter) => letter.toLowerCase())
    .replace(/^./, (letter) => letter.toUpperCase());
}

export function getKindTerm(kindId: string): string {
  return foldWord(kindId);
}

function listNames({ name = '', aliases = '' }: PresetText): string[] {
  return `${name}\n${aliases}`.replace(/\(.*?\)/g, '').split(/[\n/]/);
}

function listSingularAndPlural(name: string): string[] {
  if (name.endsWith('s')) return [name, name.replace(/(?<=.{5})s$/, '')];
  return [name, `${name.replace(/(?<=[^aeiou])y$/, 'ie')}s`];
}

function listMeanings(kindId: string, translations: [string, Translation][]): Meaning[] {
  const createMeanings = (source: Meaning['source'], phrases: string[]): Meaning[] =>
    phrases.map((phrase) => ({ key: getPhraseKey(splitWords(phrase)), kindId, source }));
  const tagValues = Object.values(PRESETS[kindId]?.tags ?? {});
  return [
    createMeanings('preferred', PREFERRED_NAMES[kindId]?.flatMap(listSingularAndPlural) ?? []),
    createMeanings(
      'englishName',
      tagValues.length === 1 ? listSingularAndPlural(tagValues[0]) : [],
    ),
    ...translations.flatMap(([language, { [kindId]: text }]) => {
      if (!text) return [];
      const isEnglish = /^en\b/.test(language);
      // The related words of every kind in every language would match most short queries.
      const relatedWords = isEnglish || isDriverStop(kindId) ? (text.terms?.split(',') ?? []) : [];
      return [
        isEnglish
          ? createMeanings(
              'englishName',
              listNames(text).filter(Boolean).flatMap(listSingularAndPlural),
            )
          : createMeanings('foreignName', listNames(text)),
        createMeanings('relatedWord', relatedWords),
      ];
    }),
  ].flat();
}

/** Returns every phrase that means one of `kindIds`, in any language. */
export function listKindPhrases(kindIds: string[]): KindPhrase[] {
  if (kindIds.length === 0) return [];
  const translations = Object.keys(readTranslationFile<object>('index')).map(
    (language): [string, Translation] => [language, readTranslation(language)],
  );
  const allMeanings = kindIds
    .flatMap((kindId) => listMeanings(kindId, translations))
    .filter(({ key }) => key.length > 1)
    .sort(
      (first, second) =>
        PHRASE_SOURCES.indexOf(first.source) - PHRASE_SOURCES.indexOf(second.source),
    );
  return Array.from(
    groupBy(allMeanings, ({ key }) => key),
    ([key, meanings]) => {
      const [{ source }] = meanings;
      const kindIdsOfSource = meanings
        .filter((meaning) => meaning.source === source)
        .map(({ kindId }) => kindId);
      // Some languages call a shop without prescriptions a pharmacy too, but a driver means the stop.
      const stopIds = kindIdsOfSource.filter(isDriverStop);
      const phraseKindIds =
        source === 'preferred' || stopIds.length === 0 ? kindIdsOfSource : stopIds;
      return {
        key,
        kindTerms: [...new Set(phraseKindIds)].map(getKindTerm),
        isName: source !== 'relatedWord',
        isEnglish: source === 'preferred' || source === 'englishName',
        isDriverStop: stopIds.length > 0,
      };
    },
  );
}
