export type Feedback = 'accepted' | 'refused' | 'paid' | 'notice';

export const SAMPLE_RATE = 22_050;

interface Note {
  hertz: number;
  ms: number;
}

/** They differ in rhythm as well as pitch, to be told apart in a noisy shop. */
const TUNES: Record<Feedback, Note[]> = {
  accepted: [{ hertz: 1976, ms: 80 }],
  refused: [
    { hertz: 392, ms: 140 },
    { hertz: 0, ms: 50 },
    { hertz: 311, ms: 240 },
  ],
  paid: [
    { hertz: 1047, ms: 90 },
    { hertz: 1319, ms: 90 },
    { hertz: 1568, ms: 240 },
  ],
  notice: [
    { hertz: 880, ms: 110 },
    { hertz: 0, ms: 70 },
    { hertz: 880, ms: 110 },
  ],
};

const VOLUME = 0.5;
/** A note that starts or stops at once clicks. */
const FADE_SAMPLES = 150;

function noteSamples({ hertz, ms }: Note): number[] {
  const length = Math.round((SAMPLE_RATE * ms) / 1000);
  return Array.from({ length }, (_, i) => {
    const fade = Math.min(1, i / FADE_SAMPLES, (length - i) / FADE_SAMPLES);
    return VOLUME * fade * Math.sin((2 * Math.PI * hertz * i) / SAMPLE_RATE);
  });
}

/** Mono, from -1 to 1. */
export const samplesOf = (feedback: Feedback): number[] => TUNES[feedback].flatMap(noteSamples);
