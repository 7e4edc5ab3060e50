import { describe, expect, it } from 'vitest';
import { splitDoor, tidy } from './door.ts';

describe('splitDoor', () => {
  it.each([
    ['中正路一百零五號', '中正路', '105號'],
    ['中正路一〇五號', '中正路', '105號'],
    ['中正路廿三號', '中正路', '23號'],
    ['五福二路９６－１號三樓', '五福二路', '96之1號'],
    ['前鋒路49號之1三樓', '前鋒路', '49號之1'],
    ['前鋒路49號之1 3樓', '前鋒路', '49號之1'],
    ['前鋒路49號-3F', '前鋒路', '49號'],
    ['前鋒路49號5樓之3', '前鋒路', '49號'],
    ['前鋒路 49 3樓', '前鋒路', '49號'],
    ['五號路8號', '五號路', '8號'],
    ['河邊路臨20之1a號', '河邊路', '臨20之1A號'],
    ['中正路5巷', '中正路5巷', undefined],
  ])('splits %s', (text, before, plate) => {
    const split = splitDoor(tidy(text));
    expect([split.before, split.door?.plate]).toEqual([before, plate]);
  });
});
