export const STYLE = /* css */ `
*{box-sizing:border-box;margin:0}
body{max-width:640px;min-height:100dvh;margin:auto;padding-bottom:calc(72px + env(safe-area-inset-bottom));background:#f4f4f1;color:#17181a;font:16px/1.5 -apple-system,"PingFang SC","Noto Sans CJK SC","Microsoft YaHei",sans-serif;font-variant-numeric:tabular-nums;overflow-wrap:anywhere}
a{color:inherit;text-decoration:none}
h1{font-size:22px;line-height:1.3}
h2{margin:20px 16px 8px;font-size:17px}
small,.muted{color:#5b5e63;font-size:15px}
header{display:grid;gap:8px;padding:20px 16px;background:var(--look);color:#fff}
input,select,button,.key{min-height:48px;padding:0 14px;border:1px solid #84868a;border-radius:8px;background:#fff;color:#17181a;font:inherit}
input[type=radio],input[type=checkbox]{flex:none;width:22px;min-height:22px;accent-color:var(--look)}
input[aria-invalid=true]{border-color:#b3261e}
button,.key{display:grid;flex:none;place-items:center;font-weight:600;cursor:pointer}
button:active,.key:active{filter:brightness(.9)}
.main{border-color:var(--look);background:var(--look);color:#fff}
.main:disabled{border-color:#dcdcd7;background:#e9e9e5;color:#5b5e63}
.row{display:flex;align-items:center;gap:12px}
.grow{flex:1;min-width:0}
.sheet{display:grid;gap:12px;margin:12px;padding:16px;border-radius:12px;background:#fff}
.field{display:grid;gap:4px}
.choice{min-height:48px}
.fault{color:#b3261e}
.empty{padding:48px 24px;text-align:center;color:#5b5e63}
.price{color:#b3261e;font-size:18px;font-weight:700;white-space:nowrap}
.price s{margin-left:6px;color:#5b5e63;font-size:13px;font-weight:400}
.chips{display:flex;overflow-x:auto;padding:0 4px;background:#fff}
.chips a{flex:none;padding:12px;border-bottom:3px solid transparent}
.chips [aria-current=true]{border-color:var(--look);font-weight:700}
.grid{display:grid;grid-template-columns:repeat(auto-fill,minmax(150px,1fr));gap:10px;padding:12px}
.card{overflow:hidden;border-radius:12px;background:#fff}
.card div{display:grid;padding:8px 10px 12px}
.photo{display:block;width:100%;aspect-ratio:1;background:#ebebe7;color:#b4b6b1;object-fit:cover}
.gallery{display:flex;overflow-x:auto;scroll-snap-type:x mandatory}
.gallery .photo{flex:none;aspect-ratio:4/3;object-fit:contain;scroll-snap-align:center}
.coupon{border-left:6px solid var(--look)}
.coupon .price{font-size:26px}
.pickup{display:grid;justify-items:center;font-size:26px;font-weight:700;letter-spacing:2px}
.talk{display:grid;gap:10px;padding:12px 12px 130px}
.said{justify-self:start;max-width:82%;padding:8px 12px;border-radius:12px;background:#fff;white-space:pre-wrap}
.said small{display:block;font-size:13px}
.said.in{justify-self:end;background:var(--look);color:#fff}
.compose,nav.tabs{position:fixed;inset:auto 0 0;max-width:640px;margin:auto;border-top:1px solid #dcdcd7;background:#fff}
.compose{display:grid;gap:8px;bottom:calc(56px + env(safe-area-inset-bottom));padding:8px 12px}
nav.tabs{display:flex;padding-bottom:env(safe-area-inset-bottom)}
nav.tabs a{display:grid;flex:1;height:56px;place-items:center;color:#5b5e63}
nav.tabs [aria-current=true]{box-shadow:inset 0 3px var(--look);color:var(--look);font-weight:700}
`;
