import { readCommands, type Command } from './commands';

const MARGIN = 32;
const PLAIN = { bold: false, wide: 1, tall: 1 };

function rasterPath(raster: Extract<Command, { kind: 'raster' }>, top: number): string {
  const { bytesPerRow, height, data } = raster;
  return Array.from({ length: height }, (_, y) => {
    const row = data.subarray(y * bytesPerRow, (y + 1) * bytesPerRow);
    const bits = Array.from(row, (byte) => byte.toString(2).padStart(8, '0')).join('');
    const strokes = [...bits.matchAll(/1+/g)];
    return strokes.map((ink) => `M${ink.index} ${top + y}h${ink[0].length}v1H${ink.index}z`);
  })
    .flat()
    .join('');
}

/** Moves a print head through the job, and gives the paper as SVG, as wide as what was printed. */
export function drawJob(bytes: Buffer): string {
  const marks: string[] = [];
  let style = PLAIN;
  let [x, y, width, lineHeight] = [0, 0, 384, 24];

  for (const { command } of readCommands(bytes)) {
    switch (command.kind) {
      case 'chinese':
      case 'cut':
      case 'status':
        break;
      case 'reset':
        style = PLAIN;
        break;
      case 'bold':
        style = { ...style, bold: command.on };
        break;
      case 'size':
        style = { ...style, wide: command.wide, tall: command.tall };
        break;
      case 'character':
        if (command.character !== ' ') {
          marks.push(
            `<text transform="translate(${x} ${y}) scale(${style.wide} ${style.tall})" y="21"` +
              ` font-size="${command.columns === 1 ? 20 : 23}" font-weight="${style.bold ? 700 : 400}">` +
              `&#${command.character.codePointAt(0)};</text>`,
          );
        }
        x += 12 * command.columns * style.wide;
        width = Math.max(width, x);
        lineHeight = Math.max(lineHeight, 24 * style.tall);
        break;
      case 'feed':
        y += (lineHeight + 8) * command.lines;
        [x, lineHeight] = [0, 24];
        break;
      case 'raster':
        marks.push(`<path d="${rasterPath(command, y)}"/>`);
        y += command.height;
        width = Math.max(width, command.bytesPerRow * 8);
        break;
    }
  }

  const [paperWidth, paperHeight] = [width + 2 * MARGIN, y + 2 * MARGIN];
  const size = `width="${paperWidth}" height="${paperHeight}"`;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${paperWidth} ${paperHeight}"` +
    ` font-family="Menlo, Consolas, DejaVu Sans Mono, PingFang SC, Noto Sans CJK SC, monospace">` +
    `<rect ${size} fill="#fff"/>` +
    `<g transform="translate(${MARGIN} ${MARGIN})">${marks.join('')}</g></svg>`
  );
}
