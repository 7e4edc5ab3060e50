import { ROUTE_WORDS, spokenCityName } from '@lailo/network/search';
import type { CityCode, Name } from '@lailo/transit';
import type { Pole, RouteWithPatterns } from '../drafts.ts';
import { shortName } from '../names.ts';
import { CITIES } from '../places/cities.ts';
import type { Terms } from './entry.ts';

const LINE_COLOURS: Record<string, string> = {
  R: '紅',
  BL: '藍',
  G: '綠',
  BR: '棕',
  O: '橘',
  Y: '黃',
};

const inBoth = ({ zh, en }: Name): string[] => [zh, en];

/** 臺北宜蘭, 臺北到宜蘭 and "Taipei to Yilan". */
function journeyNames(from: CityCode, to: CityCode): string[] {
  const ends = [from, to].map((city) => spokenCityName(CITIES[city].name));
  const zh = ends.map((name) => name.zh);
  const en = ends.map((name) => name.en);
  return from === to ? [] : [zh.join(''), zh.join('到'), en.join(' '), en.join(' to ')];
}

function coachKeywords(route: RouteWithPatterns, cityOf: (pole: Pole) => CityCode): string[] {
  const ends = route.patterns.map(({ calls }) => [calls[0]!.pole, calls.at(-1)!.pole] as const);
  const terminals = [route.origin, route.destination, ...ends.flat().map((pole) => pole.name)];
  return [
    ...terminals.map(shortName).flatMap(inBoth),
    ...ends.flatMap(([from, to]) => journeyNames(cityOf(from), cityOf(to))),
    ...route.operators.flatMap(({ name }) => [
      name.en,
      name.zh + route.name.zh,
      name.zh.replace(/客運$/, '') + route.name.zh,
    ]),
  ];
}

/** Riders call a ferry after either bank. */
function ferryNames({ origin, destination }: RouteWithPatterns): string[] {
  return [origin, destination].flatMap(({ zh, en }) => [`${zh}渡輪`, `${zh}渡船`, `${en} Ferry`]);
}

export function routeTerms(route: RouteWithPatterns, cityOf: (pole: Pole) => CityCode): Terms {
  const { name, line } = route;
  const names = [name, shortName(name)].flatMap(inBoth);
  if (route.mode === 'ferry') return { names: [...names, ...ferryNames(route)] };
  if (line) {
    const colour = ROUTE_WORDS.find(({ zh }) => zh === LINE_COLOURS[line.code]);
    return {
      names: colour ? [...names, `${colour.zh}線`, `${colour.en} Line`] : names,
      codes: [line.code],
      keywords: route.operators.flatMap((operator) => [
        operator.name.zh + name.zh,
        operator.name.en,
      ]),
    };
  }
  const keyedInEnglish = ROUTE_WORDS.reduce((text, { zh, en }) => text.replace(zh, en), name.zh);
  return {
    names: [...names, keyedInEnglish],
    codes: shortName(name).zh.match(/(?<=^\D+)\d+$/) ?? [],
    keywords: route.mode === 'coach' ? coachKeywords(route, cityOf) : [],
  };
}
