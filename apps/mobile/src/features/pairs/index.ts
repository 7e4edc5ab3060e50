export * from './DepartedFold.tsx';
export * from './pair-store.ts';
export * from './PairCard.tsx';
export * from './PairChips.tsx';
export * from './PairStar.tsx';
export * from './PickerFrame.tsx';
export * from './StarredPairRow.tsx';
export * from './TimesLine.tsx';
