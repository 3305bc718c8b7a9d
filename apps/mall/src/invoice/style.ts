/** The staff app's tokens (LOOK.md), for a page that loads nothing else. */
export const STYLE = /* css */ `
:root {
  color-scheme: light dark;
  --page: #f2f2ef; --surface: #fff; --line: #dcdcd7; --strong: #84868a; --text: #17181a;
  --muted: #5b5e63; --chrome: #17181a; --soft: #fff3d1; --success: #136c3a; --danger: #b3261e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #101113; --surface: #1b1d20; --line: #33363b; --strong: #7b7f86; --text: #f1f1ee;
    --muted: #a9acb2; --chrome: #08090a; --soft: #3a2e0e; --success: #63d392; --danger: #ff8f87;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 16px/1.5 system-ui, 'PingFang SC', 'Noto Sans CJK SC', 'Microsoft YaHei', sans-serif;
  font-variant-numeric: tabular-nums;
}
header, main { padding: 16px max(16px, 50% - 240px); }
header { background: var(--chrome); color: #f5f5f2; padding-block: 24px; }
header p { color: #abaeb4; font-size: 15px; }
header .amount { color: inherit; font-size: 40px; font-weight: 700; line-height: 1.4; }
h1 { font-size: 18px; }
h2 { font-size: 22px; }
main, form, section, dl { display: grid; gap: 16px; }
section { background: var(--surface); border: 1px solid var(--line); border-radius: 4px; padding: 16px; }
dl { grid-template-columns: auto 1fr; gap: 8px 16px; }
dd { text-align: right; }
dt, .hint { color: var(--muted); font-size: 15px; }
.success { color: var(--success); }
.error { color: var(--danger); font-size: 15px; }
.kinds { display: flex; gap: 8px; }
.kinds label {
  flex: 1; display: flex; gap: 8px; align-items: center; justify-content: center; min-height: 48px;
  border: 1px solid var(--strong); border-radius: 4px; accent-color: var(--text);
}
.kinds label:has(:checked) { background: var(--soft); font-weight: 700; }
form:has([value='person']:checked) .company { display: none; }
.field { display: grid; gap: 4px; }
.field label { font-size: 15px; font-weight: 600; }
.field input {
  width: 100%; height: 48px; padding: 0 12px; font: inherit; color: inherit; background: none;
  border: 1px solid var(--strong); border-radius: 4px;
}
.field [aria-invalid='true'] { border-color: var(--danger); }
.key {
  display: grid; place-items: center; height: 56px; font: inherit; font-size: 18px; font-weight: 700;
  color: #17181a; background: #ffb300; text-decoration: none;
  border: 0; border-bottom: 2px solid #c78a00; border-radius: 4px;
}
.key:active { border-bottom-width: 0; }
`;
