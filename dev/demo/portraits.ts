import { createAvatar } from '@dicebear/core';
import * as personas from '@dicebear/personas';
import sharp from 'sharp';
import type { LocalFile } from '../../src/platform/files';
import { createLocalFile } from '../api/local-file';

type HairStyle = NonNullable<personas.Options['hair']>[number];

const hairStyles: HairStyle[] = [
  'straightBun',
  'balding',
  'bobCut',
  'shortCombover',
  'curly',
  'bald',
  'bobBangs',
  'buzzcut',
  'curlyBun',
  'fade',
];
const skinColours = ['eeb4a4', '92594b', 'e5a07e', 'e7a391', 'b16a5b'];
const backgroundColours = ['fde8d7', 'dceefb', 'ece5fb', 'e1f3e6', 'fdf3cf'];

function selectCyclically<Item>(items: Item[], index: number): Item[] {
  return [items[index % items.length]!];
}

/**
 * Draws an older person: a woman for an even `index`, a man for an odd one.
 * The artwork is Personas by Draftbit (https://personas.draftbit.com), CC BY 4.0.
 */
export async function drawPortrait(index: number): Promise<LocalFile> {
  const svg = createAvatar(personas, {
    seed: String(index),
    size: 384,
    hair: selectCyclically(hairStyles, index),
    hairColor: ['c9ccd3', 'e4e4e9', 'a8adb7'],
    skinColor: selectCyclically(skinColours, index),
    backgroundColor: selectCyclically(backgroundColours, index),
    eyes: [index % 3 === 0 ? 'glasses' : 'open'],
    mouth: ['smile', 'bigSmile'],
    nose: ['wrinkles'],
    facialHair: ['walrus', 'pyramid'],
    facialHairProbability: index % 4 === 3 ? 100 : 0,
  }).toString();
  const jpeg = await sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
  return createLocalFile('portrait.jpg', 'image/jpeg', jpeg);
}
