import { SAMPLE_RATE, samplesOf, type Feedback } from './tones';

/** Milliseconds on, off, on. */
const VIBRATIONS: Record<Feedback, number[]> = {
  accepted: [30],
  refused: [120, 60, 120],
  paid: [40, 40, 120],
  notice: [60],
};

let context: AudioContext | undefined;

/** Before the first touch a browser refuses, and would play the held sounds all at once later. */
const isAllowed = (): boolean => navigator.userActivation.hasBeenActive;

export async function playSound(feedback: Feedback): Promise<void> {
  if (!isAllowed()) return;
  context ??= new AudioContext();
  await context.resume();

  const samples = samplesOf(feedback);
  const buffer = new AudioBuffer({ length: samples.length, sampleRate: SAMPLE_RATE });
  buffer.getChannelData(0).set(samples);
  const source = new AudioBufferSourceNode(context, { buffer });
  source.connect(context.destination);
  source.start();
}

export async function vibrate(feedback: Feedback): Promise<void> {
  if (isAllowed() && 'vibrate' in navigator) navigator.vibrate(VIBRATIONS[feedback]);
}
