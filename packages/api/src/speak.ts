import { z } from 'zod';

import { installIdSchema, textSchema } from './common';

export const SLOW_SPEECH_RATE = 0.6;

export const VOICES = ['female', 'male'] as const;
export const voiceSchema = z.enum(VOICES);
export type Voice = z.infer<typeof voiceSchema>;

export const speakRequestSchema = z.object({
  text: textSchema,
  voice: voiceSchema,
  installId: installIdSchema,
});
export type SpeakRequest = z.infer<typeof speakRequestSchema>;

export const speakResponseSchema = z.object({
  normalAudioBase64: z.string().min(1),
  slowAudioBase64: z.string().min(1),
  mimeType: z.enum(['audio/mpeg', 'audio/wav']),
});
export type SpeakResponse = z.infer<typeof speakResponseSchema>;
