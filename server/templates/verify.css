:root {
  color-scheme: light dark;
  --hero: #9a3412; --on-hero: #ffffff;
  --primary: #c2410c; --on-primary: #ffffff;
  --background: #f9f8f7; --surface: #ffffff; --border: #e7e5e4;
  --text: #1c1917; --secondary-text: #57534e;
  --green-fill: #dcfce7; --green-text: #14532d;
  --yellow-fill: #fef3c7; --yellow-text: #78350f;
  --red-fill: #fee2e2; --red-text: #991b1b;
  --blue-fill: #e0f2fe; --blue-text: #075985;
  --monospace: ui-monospace, Menlo, Consolas, monospace;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --hero: #431407;
    --primary: #fb923c; --on-primary: #1c1917;
    --background: #0c0a09; --surface: #1c1917; --border: #3a3532;
    --text: #fafaf9; --secondary-text: #b8b2ad;
    --green-fill: #052e16; --green-text: #86efac;
    --yellow-fill: #422006; --yellow-text: #fcd34d;
    --red-fill: #450a0a; --red-text: #fca5a5;
    --blue-fill: #082f49; --blue-text: #7dd3fc;
  }
}

* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; }

header { padding: 24px 0 72px; background: var(--hero); color: var(--on-hero); }
.brand, main { max-width: 36rem; margin: 0 auto; padding: 0 16px; }
.brand { display: flex; align-items: center; gap: 8px; font-size: 1.25rem; font-weight: 700; }
.brand svg { width: 32px; fill: currentColor; }

main { margin-top: -48px; padding-bottom: 16px; }
section {
  margin-bottom: 16px; padding: clamp(20px, 5vw, 32px);
  border: 1px solid var(--border); border-radius: 14px; background: var(--surface);
}

h1 { margin: 16px 0 8px; font-size: 1.5rem; line-height: 1.25; }
h2 { margin-bottom: 4px; font-size: 1.0625rem; }
p + h2 { margin-top: 20px; }
p, ul { color: var(--secondary-text); }
ul { padding-left: 20px; }
li { margin-top: 8px; }

.icon {
  display: block; width: 56px; height: 56px; padding: 14px; border-radius: 50%; overflow: visible;
  fill: none; stroke: currentColor; stroke-width: 2.5; stroke-linecap: round; stroke-linejoin: round;
}
.green { background: var(--green-fill); color: var(--green-text); }
.yellow { background: var(--yellow-fill); color: var(--yellow-text); }
.red { background: var(--red-fill); color: var(--red-text); }
.blue { background: var(--blue-fill); color: var(--blue-text); }

dt, label {
  display: block; margin-bottom: 4px; color: var(--secondary-text);
  font-size: 0.8125rem; font-weight: 700; letter-spacing: 0.05em; text-transform: uppercase;
}
dt { margin-top: 16px; padding-top: 16px; border-top: 1px solid var(--border); }
dd { font-size: 1.25rem; font-weight: 600; }
dd span { display: inline-block; }
.digest { max-width: 37ch; font: 1rem/1.6 var(--monospace); user-select: all; }
.digest span { width: 9ch; }

form, button, a { margin-top: 20px; }
textarea {
  display: block; width: 100%; padding: 12px; resize: vertical;
  border: 1px solid var(--secondary-text); border-radius: 12px;
  background: var(--background); color: inherit; font: 1rem/1.5 var(--monospace);
}
button, a {
  display: block; width: 100%; min-height: 48px; padding: 12px; border-radius: 12px; cursor: pointer;
  font: inherit; font-weight: 600; text-align: center; text-decoration: none;
}
button { border: 0; background: var(--primary); color: var(--on-primary); }
a { border: 1px solid var(--border); color: var(--primary); }
:is(button, a):is(:hover, :active) { opacity: 0.85; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }

@media (max-width: 23rem) {
  textarea { min-height: calc(6rem + 26px); }
}

@media print {
  header { background: none; color: var(--text); }
  button, a { display: none; }
}
