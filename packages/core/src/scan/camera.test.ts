import { describe, expect, it } from 'vitest';
import { createRepeatFilter, preferredCodes } from './camera';
import { isImei } from './codes';

const FILM = '6901234567892';
const I1 = '869999010000019';

describe('the camera repeat filter', () => {
  it.each([33, 300])('counts one film seen in 30 frames %i ms apart once', (gap) => {
    const filter = createRepeatFilter();
    const frames = Array.from({ length: 30 }, (_, frame) => filter.isNew(FILM, frame * gap));
    expect(frames).toEqual([true, ...Array(29).fill(false)]);
  });

  it('counts it again once it has left the view', () => {
    const filter = createRepeatFilter();
    filter.isNew(FILM, 0);
    expect(filter.inView(1000)).toEqual([FILM]);
    expect(filter.inView(2000)).toEqual([]);
    expect(filter.isNew(FILM, 2000)).toBe(true);
  });

  it('is not fooled by two codes that take turns', () => {
    const filter = createRepeatFilter();
    const frames = [FILM, I1, FILM, I1, FILM, I1];
    expect(frames.filter((code, frame) => filter.isNew(code, frame * 300))).toEqual([FILM, I1]);
  });
});

describe('several codes in view', () => {
  it('are chosen by shape, not by order', () => {
    expect(preferredCodes([FILM, I1, I1], isImei)).toEqual([I1]);
  });

  it('all count when none is preferred', () => {
    expect(preferredCodes([FILM], isImei)).toEqual([FILM]);
    expect(preferredCodes([FILM, I1])).toEqual([FILM, I1]);
  });
});
