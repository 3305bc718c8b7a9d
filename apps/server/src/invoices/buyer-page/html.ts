/** Text that is already markup, as opposed to text that must stay text. */
export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | string | false | null | undefined;

function toMarkup(part: Part): string {
  if (part instanceof Html) return part.markup;
  return part ? part.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`) : '';
}

/** A template in which every string is escaped. */
export const html = (fixed: TemplateStringsArray, ...parts: Part[]): Html =>
  new Html(String.raw({ raw: fixed }, ...parts.map(toMarkup)));
