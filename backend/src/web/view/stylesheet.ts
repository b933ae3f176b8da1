import { PALETTES, type Palette } from '../../../../app/theme/tokens';

function variables({ tones, headerGradient, signInGradient, ...colours }: Palette): string {
  const toned = Object.entries(tones).flatMap(([tone, roles]) =>
    Object.entries(roles).map(([role, colour]) => [`${tone}-${role}`, colour]),
  );
  const gradients = Object.entries({ header: headerGradient, welcome: signInGradient }).map(([name, stops]) => [
    name,
    `linear-gradient(${stops.join(',')})`,
  ]);
  return [...Object.entries(colours), ...toned, ...gradients].map(([name, value]) => `--${name}:${value};`).join('');
}

const toneClasses = Object.keys(PALETTES.light.tones).map(
  (tone) => `.${tone}{--solid:var(--${tone}-solid);--tint:var(--${tone}-tint);--ink:var(--${tone}-text)}`,
);

export const STYLESHEET = `
:root{color-scheme:light dark;${variables(PALETTES.light)}}
@media (prefers-color-scheme:dark){:root{${variables(PALETTES.dark)}}}
${toneClasses.join('\n')}
*{box-sizing:border-box}
body{margin:0;background:var(--page);color:var(--body);font:16px/1.5 Inter,-apple-system,"Segoe UI",Roboto,Arial,sans-serif;
  font-variant-numeric:tabular-nums;overflow-wrap:break-word}
h1,h2,h3,strong{color:var(--text);font-weight:600}
h1,h2,h3,p,dl,dd,ul{margin:0}
h1{font-size:24px;font-weight:700;line-height:1.25}
h1+p{margin-top:6px}
h2{font-size:18px}
a{color:var(--blue-text)}
small,.hint{display:block;color:var(--muted);font-size:14px;font-weight:400}
code{font-size:15px;user-select:all}
:focus-visible{outline:3px solid var(--blue-accent);outline-offset:2px}

body>header{background:var(--header);box-shadow:0 2px 3px #0000001a}
.bar,.tabs,main{max-width:1080px;margin:0 auto;padding:0 16px}
.bar{display:flex;align-items:center;justify-content:space-between;gap:16px;min-height:64px}
.bar>div{min-width:0}
.bar>form{flex:none}
.bar strong,.bar small{display:block;overflow:hidden;text-overflow:ellipsis;white-space:nowrap;line-height:1.3}
.tabs{display:flex;flex-wrap:wrap;gap:0 4px;padding-bottom:8px}
main .tabs{margin:0;padding:0}
.tabs a{padding:12px 10px;border-radius:8px;color:var(--body);font-size:14px;font-weight:500;line-height:20px;text-decoration:none}
.tabs a:hover{background:var(--grey-tint)}
.tabs a[aria-current]{background:var(--blue-solid);color:var(--onSolid)}
main .tabs a[aria-current]{background:var(--blue-tint);color:var(--blue-text)}
main,.stack,.card,form{display:grid;grid-template-columns:minmax(0,1fr);gap:16px;align-content:start}
main{padding-block:24px 48px}
.back{display:inline-block;padding:10px 0;margin-top:-16px;font-weight:500;text-decoration:none}
.welcome{min-height:100vh;background:var(--welcome)}
.welcome main{max-width:440px;padding-top:10vh}
.welcome main>div:first-child{text-align:center}

.card{padding:16px;border-radius:16px;background:var(--card);box-shadow:0 1px 2px #0000001a}
.split{display:grid;grid-template-columns:minmax(0,1fr);gap:16px;align-items:start}
@media (min-width:860px){
  .split{grid-template-columns:minmax(0,3fr) minmax(0,2fr)}
  .split.even{grid-template-columns:repeat(2,minmax(0,1fr))}
  .card{padding:24px}
}
.chip{padding:2px 12px;border-radius:99px;background:var(--tint);color:var(--ink);font-size:13px;font-weight:600;
  display:inline-block;white-space:nowrap}
.notice{padding:12px 16px;border-radius:12px;background:var(--tint);color:var(--ink);font-weight:500}
.notice a{color:inherit}
.empty{padding:24px 0;text-align:center;color:var(--muted)}
.typed{white-space:pre-wrap}

.list{padding:0;list-style:none}
.list>li+li{border-top:1px solid var(--border)}
.item{display:flex;align-items:center;gap:12px;min-height:56px;padding:8px 0;color:inherit;text-decoration:none}
.item.wraps{flex-wrap:wrap}
.item .grow{flex:1;min-width:0}
.item.wraps .grow{flex-basis:240px}
.item .end{text-align:right}
.item .figure{float:right;margin-left:12px}
.item small{clear:both}
a.item::after{content:'›';color:var(--muted);font-size:24px}
a.item:hover strong{color:var(--blue-text)}
.item img{width:56px;height:56px;border-radius:8px;background:var(--inset);object-fit:cover;object-position:top}
.scroll{overflow-x:auto}
table{width:100%;border-collapse:collapse;font-size:14px;text-align:left}
th{color:var(--muted);font-weight:500;white-space:nowrap}
th,td{padding:8px 16px 8px 0;vertical-align:top}
tbody tr{border-top:1px solid var(--border)}
dl{display:grid;grid-template-columns:auto minmax(0,1fr);gap:8px 24px}
dt{color:var(--muted)}
dd{color:var(--text)}
.paper{display:block;border-radius:12px;background:var(--inset);overflow:auto;max-height:42vh}
.paper img{display:block;width:100%;max-width:520px;margin:auto}
@media (min-width:860px){.paper{max-height:72vh}}

label{display:block;padding:0;margin-bottom:6px;font-size:14px;font-weight:500}
.fields{display:grid;grid-template-columns:repeat(auto-fit,minmax(140px,1fr));gap:16px 12px}
.week{display:grid;grid-template-columns:repeat(auto-fit,minmax(64px,1fr));gap:8px}
input,select,textarea{display:block;width:100%;min-height:48px;padding:10px 12px;border:1px solid var(--grey-accent);
  border-radius:8px;background:var(--inset);color:var(--text);font:inherit}
textarea{resize:vertical}
[aria-invalid]{border:2px solid var(--red-accent)}
.field .hint,.error{margin-top:4px}
.error{color:var(--red-text);font-size:14px;font-weight:500}
.check{display:flex;align-items:center;gap:12px;min-height:44px;margin:0;font-size:16px;font-weight:400}
.check input{flex:none;width:22px;height:22px;min-height:0;margin:0;accent-color:var(--blue-solid)}
.buttons{display:flex;flex-wrap:wrap;gap:8px}
button,.button{min-height:44px;padding:10px 16px;border:0;border-radius:8px;background:var(--solid);color:var(--onSolid);
  font:inherit;font-weight:600;text-align:center;text-decoration:none;white-space:nowrap;cursor:pointer}
button.quiet,.button.quiet{background:var(--tint);color:var(--ink)}
:is(button,.button):hover{filter:brightness(.95)}
:is(button,.button):active{filter:brightness(.85)}
.buttons.wide>*{flex:1;min-height:48px}
summary{padding:10px 0;color:var(--blue-text);font-weight:500;cursor:pointer}
.day{display:inline-block;min-width:140px;color:var(--body);font-weight:400}
.chips{display:flex;flex-wrap:wrap;gap:4px;margin-top:4px}
summary.red{color:var(--ink)}
details[open]{padding-bottom:12px}
@media print{body>header{display:none}}
`;
