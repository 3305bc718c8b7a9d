import { LOOPBACK, type PrinterDevice } from './device';
import { drawJob } from './picture';

const JOBS_SHOWN = 6;

export type PrinterButton = 'on' | 'off' | 'remove-paper' | 'load-paper';

// The form posts to the page's own address, so that it works wherever the page is mounted.
const button = (name: PrinterButton, label: string) =>
  `<button formaction="?press=${name}">${label}</button>`;

function state({ isOn, condition }: PrinterDevice): string {
  if (!isOn) return '已关机';
  if (condition.coverOpen) return '仓盖未关';
  return { ok: '就绪', low: '纸将用尽', out: '缺纸' }[condition.paper];
}

export function printerPage(device: PrinterDevice): string {
  const slips = [...device.jobs.entries()]
    .slice(-JOBS_SHOWN)
    .reverse()
    .map(([at, job]) => `<figure><figcaption>第 ${at + 1} 张</figcaption>${drawJob(job)}</figure>`);
  const hasPaper = device.condition.paper !== 'out';

  return `<!doctype html>
<html lang="zh-CN">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="refresh" content="2">
<title>模拟小票打印机</title>
<style>
body { margin: 0; background: #e6e7ea; color: #1b1d21; font: 16px/1.5 system-ui, sans-serif }
header, main { display: flex; flex-wrap: wrap; gap: 16px 24px; padding: 20px 24px }
header { align-items: center; justify-content: space-between; background: #1b1d21; color: #fff }
main { align-items: flex-start }
h1, p, figure { margin: 0 }
h1 { font-size: 20px }
button { min-height: 48px; padding: 0 24px; border: 0; border-radius: 6px; font: inherit; cursor: pointer }
svg { display: block; max-width: 100%; height: auto; margin-top: 8px; zoom: 0.7; box-shadow: 0 2px 10px #0003 }
</style>
<header>
<div><h1>模拟小票打印机</h1><p>${state(device)} · ${LOOPBACK}:${device.port}</p></div>
<form method="post">
${device.isOn ? button('off', '关机') : button('on', '开机')}
${hasPaper ? button('remove-paper', '取出纸卷') : button('load-paper', '装入纸卷')}
</form>
</header>
<main>${slips.join('') || '<p>还没有小票。收款后点“打印”，小票就会出现在这里。</p>'}</main>
</html>`;
}
