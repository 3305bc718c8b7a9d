/** Long enough to ride out blurred frames, short enough to show the next of a pile of films. */
const OUT_OF_VIEW_MS = 1200;

export type CodePreference = (code: string) => boolean;

export interface RepeatFilter {
  /** Notes a code in one frame, and says whether it has just come into view. */
  isNew(code: string, at: number): boolean;
  /** Every code seen lately, new or not. */
  inView(at: number): string[];
}

/** A camera reports a code in every frame. It counts once, and again only after leaving the view. */
export function createRepeatFilter(): RepeatFilter {
  const lastSeen = new Map<string, number>();

  function forgetOld(now: number) {
    for (const [code, at] of lastSeen) if (now - at > OUT_OF_VIEW_MS) lastSeen.delete(code);
  }

  return {
    isNew(code, at) {
      forgetOld(at);
      const isNew = !lastSeen.has(code);
      lastSeen.set(code, at);
      return isNew;
    },
    inView(at) {
      forgetOld(at);
      return [...lastSeen.keys()];
    },
  };
}

/** A box has several barcodes side by side: the preferred ones if there are any, else all. */
export function preferredCodes(codes: readonly string[], prefer?: CodePreference): string[] {
  const preferred = codes.filter((code) => prefer?.(code));
  return [...new Set(preferred.length > 0 ? preferred : codes)];
}
