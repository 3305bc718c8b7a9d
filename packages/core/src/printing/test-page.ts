import { PAPER, type PaperWidth, type Slip } from './slip';
import { typesetter } from './typesetter';

export interface TestPage {
  widthMm: PaperWidth;
  storeName: string;
  printer: { ip: string; port: number };
  /** Already formatted. */
  printedAt: string;
}

/** Shows at a glance whether the width, Chinese text, type styles and pictures all work. */
export function layOutTestPage({ widthMm, storeName, printer, printedAt }: TestPage): Slip {
  const set = typesetter(widthMm);
  return {
    widthMm,
    rows: [
      ...set.centred('打印测试页', set.prominent('打印测试页')),
      ...set.rule('='),
      ...set.labelled('门店：', storeName),
      ...set.labelled('地址：', `${printer.ip}:${printer.port}`),
      ...set.labelled('纸宽：', `${widthMm} mm`),
      ...set.labelled('时间：', printedAt),
      ...set.rule(),
      ...set.between('中文 ABC abc 123', '¥1,234.50'),
      ...set.between('加粗 ABC abc 123', '¥1,234.50', { bold: true }),
      ...set.rule(),
      ...set.centred('下面的箭头应正好占满一行'),
      ...set.centred('否则请检查纸宽设置'),
      ...set.centred(`|<${'-'.repeat(PAPER[widthMm].columns - 4)}>|`),
      { kind: 'qr', content: '打印机工作正常' },
      ...set.centred('能扫出二维码，即可正常使用'),
    ],
  };
}
