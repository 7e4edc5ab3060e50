import { create } from 'zustand';

/** How much of the screen's foot the tabs and the countdown take: none while a screen covers them. */
export const useTabBarHeight = create<number>(() => 0);
