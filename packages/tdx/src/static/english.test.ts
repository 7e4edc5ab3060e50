import { expect, test } from 'vitest';
import { tidyEnglish, withoutLegalForm } from './english.ts';

test.each([
  ['TAIPEI CITY HALL BUS STATION', 'Taipei City Hall Bus Station'],
  ['MRT NTU HOSPITAL (GONGYUAN RD.)', 'MRT NTU Hospital (Gongyuan Rd.)'],
  ['NTUST', 'NTUST'],
  ['IKEA Xinzhuang', 'IKEA Xinzhuang'],
  ['T603C-1', 'T603C-1'],
  ['Fuxing Rd. &amp; Nan&#39;ao Rd.(North)', "Fuxing Rd. & Nan'ao Rd. (North)"],
  ['a', null],
])('%s reads as %s', (published, shown) => {
  expect(tidyEnglish(published)).toBe(shown);
});

test.each([
  ['Capital Bus Co., Ltd.', 'Capital Bus'],
  ['E-Da Bus TrafficCo., Ltd.', 'E-Da Bus Traffic'],
  ['國光汽車客運股份有限公司', '國光汽車客運'],
])('%s trades as %s', (company, shown) => {
  expect(withoutLegalForm(company)).toBe(shown);
});
