import { z } from 'zod';

export const settingsSchema = z.object({ hapticsEnabled: z.boolean() });

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { hapticsEnabled: true };
