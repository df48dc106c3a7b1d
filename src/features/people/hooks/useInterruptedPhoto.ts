import { create } from 'zustand';

/** A photo from the camera that arrived after Android had destroyed the screen that asked for it. */
export const useInterruptedPhoto = create<{ photoUri: string | null }>(() => ({ photoUri: null }));
