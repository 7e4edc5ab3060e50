import type { Name, Station } from '@lailo/transit';
import { PIER_WORDS, placeOfPier } from '../ferries/pier-names.ts';
import { shortName } from '../names.ts';

/** How riders reword the names of stations. */
const REWORDINGS: readonly [pattern: RegExp, ...replacements: string[]][] = [
  [/火車站/, '車站'],
  [/(?<![火公纜])車站$/, '火車站'],
  [/^捷運(.+)站$/, '$1', '$1站', '$1捷運站'],
  [/^高鐵(.+)站$/, '高鐵$1', '$1高鐵站'],
  [/^高鐵左營站$/, '高鐵高雄站', '高雄高鐵站'],
  [/^MRT (.+) Sta(\.|tion)$/, '$1', '$1 MRT Station'],
  [/^T?HSR (.+) Station$/, 'HSR $1 Station', 'THSR $1 Station', '$1 HSR Station'],
];

function withRewordings(text: string): string[] {
  const reworded = REWORDINGS.flatMap(([pattern, ...replacements]) =>
    pattern.test(text) ? replacements.map((each) => text.replace(pattern, each)) : [],
  );
  return [text, ...reworded];
}

/** 臺北車站(忠孝) is also called 臺北車站 and 臺北火車站. */
export function stopNames(name: Name): string[] {
  const { zh, en } = shortName(name);
  return [name.zh, name.en, ...[zh, en].flatMap(withRewordings)];
}

export function stationNames({
  kind,
  name,
  grade,
}: Pick<Station, 'kind' | 'name' | 'grade'>): string[] {
  const zh = name.zh.replace(/站$/, '');
  const en = name.en.replace(/ Station$/, '');
  const spoken = {
    tra: [
      `${zh}站`,
      `${zh}車站`,
      `台鐵${zh}站`,
      `台鐵${zh}車站`,
      `TRA ${en} Station`,
      `${en} Train Station`,
    ],
    thsr: [`高鐵${zh}站`, `HSR ${en} Station`],
    metro: [`捷運${zh}站`, `MRT ${en} Station`],
    ferry: PIER_WORDS.map((word) => placeOfPier(name).zh + word),
  }[kind];
  const isMain = kind === 'tra' && grade === 0;
  return [
    name.zh,
    name.en,
    `${en} Station`,
    ...spoken,
    ...(isMain ? [`${en} Main Station`] : []),
  ].flatMap(withRewordings);
}
