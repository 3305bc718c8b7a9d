import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { notificationAsync, NotificationFeedbackType, impactAsync } from 'expo-haptics';
import { SAMPLE_RATE, samplesOf, type Feedback } from './tones';
import { toWav } from './wav';

const HAPTICS: Record<Feedback, () => Promise<void>> = {
  accepted: () => impactAsync(),
  refused: () => notificationAsync(NotificationFeedbackType.Error),
  paid: () => notificationAsync(NotificationFeedbackType.Success),
  notice: () => notificationAsync(NotificationFeedbackType.Warning),
};

const players: Partial<Record<Feedback, AudioPlayer>> = {};

function createPlayer(feedback: Feedback): AudioPlayer {
  const file = new File(Paths.cache, `${feedback}.wav`);
  file.create({ overwrite: true });
  file.write(toWav(samplesOf(feedback), SAMPLE_RATE));
  return createAudioPlayer(file.uri);
}

export async function playSound(feedback: Feedback): Promise<void> {
  // The shop's music may be playing from this very phone.
  if (!players[feedback]) await setAudioModeAsync({ interruptionMode: 'mixWithOthers' });
  const player = (players[feedback] ??= createPlayer(feedback));
  await player.seekTo(0);
  player.play();
}

export const vibrate = async (feedback: Feedback): Promise<void> => HAPTICS[feedback]();
