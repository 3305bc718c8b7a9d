import { pickPicture } from './pick-picture';

/** A phone's browser offers its camera among the places to choose a file from. */
export const takePicture = (): Promise<string | null> => pickPicture({ light: true });
