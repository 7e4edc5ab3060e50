import { parse } from 'node:path';
import type { MapImage } from '@lailo/network/metro';
import type { MetroSystemId } from '@lailo/transit/metro';
import { imageSize } from 'image-size';
import { METRO_MAPS_FOLDER } from '../snapshot/layout.ts';
import { inserter, type Step } from './step.ts';

const FILE_NAMES: Record<MetroSystemId, string> = {
  TRTC: 'taipei',
  NTMC: 'new-taipei',
  TYMC: 'taoyuan',
  TMRT: 'taichung',
  KRTC: 'kaohsiung',
};

const MEDIA_TYPES: Record<string, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
};

/** Goes by the content, since operators serve JPEGs named `.png`. */
function readMap(bytes: Buffer): MapImage {
  const { width, height, type = '' } = imageSize(bytes);
  if (!MEDIA_TYPES[type]) throw new Error('it is not a JPEG, PNG or WebP image');
  return { width, height, uri: `data:${MEDIA_TYPES[type]};base64,${bytes.toString('base64')}` };
}

export const writeMetroMaps: Step = ({ snapshot, database }) => {
  const insert = inserter(database, 'metro_maps');
  const files = snapshot.filesIn(METRO_MAPS_FOLDER);
  for (const [systemId, name] of Object.entries(FILE_NAMES)) {
    const file = files.find((each) => parse(each).name.toLowerCase() === name);
    const map = file && snapshot.readBytes(file, readMap);
    if (map) insert({ system_id: systemId, ...map });
    else snapshot.notes.push(`${METRO_MAPS_FOLDER}/${name}: no official map`);
  }
};
