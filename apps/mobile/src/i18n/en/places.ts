import type { places as zhHant } from '../zh-Hant/places.ts';

export const places: typeof zhHant = {
  title: 'Saved places',
  saveTitle: 'Save place',
  editTitle: 'Edit place',
  saveNamed: 'Save {{name}} as a place',
  editNamed: 'Edit {{name}}',
  moreRoutes: '{{routes}}… ({{total}} routes)',
  custom: 'Custom',
  label: 'Place name',
  faults: { empty: 'Enter a name.', tooLong: 'Use {{most}} characters or fewer.' },
  replaces: 'This replaces {{name}} at {{address}}',
  delete: 'Delete place',
  saved: 'Saved as {{name}}',
  deleted: 'Deleted {{name}}',
};
