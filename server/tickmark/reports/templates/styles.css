@page {
  size: A4;
  margin: 14mm 14mm 16mm;
  @bottom-right {
    content: "Page " counter(page) " of " counter(pages);
    font: 8pt system-ui, sans-serif;
    color: #64748b;
  }
}
* { box-sizing: border-box; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
  margin: 0;
  font: 9.5pt/1.45 system-ui, -apple-system, "Segoe UI", Roboto, sans-serif;
  color: #0f172a;
  background: #ffffff;
  overflow-wrap: anywhere;
}
@media screen { body { max-width: 1040px; margin: 0 auto; padding: 16px; font-size: 10.5pt; } }
h1, h2, h3, h4, p, dl, dd, ul { margin: 0; }
h1 { margin-top: 2pt; font-size: 21pt; font-weight: 900; line-height: 1.25; }
h2 { margin: 18pt 0 7pt; font-size: 13pt; font-weight: 800; }
h3 { font-size: 10.5pt; font-weight: 800; }
h4, dt, th, .secondary { color: #475569; }
h4, dt, th { font-size: 0.88em; font-weight: 700; }
h4 { margin-top: 7pt; }
h2, h4, .card > .heading, .introduction { break-after: avoid; }
.total, .signatures, footer { break-before: avoid; }
a { color: #c2410c; font-weight: 700; }

header { padding: 16pt 18pt; border-radius: 12pt; color: #ffffff; background: #0f172a linear-gradient(135deg, #0f172a, #14532d); }
header .top { display: flex; gap: 12pt; align-items: center; justify-content: space-between; margin-bottom: 14pt; font-size: 11pt; font-weight: 700; }
header .type { font-size: 10.5pt; font-weight: 800; color: #fb923c; }
header .subtitle { margin-top: 2pt; color: #cbd5e1; }
.brand { display: flex; flex: none; gap: 5pt; align-items: center; font-weight: 900; }
.brand b { color: #f97316; font-weight: inherit; }
footer { margin-top: 18pt; padding-top: 6pt; border-top: 1px solid #e2e8f0; font-size: 0.85em; color: #64748b; break-inside: avoid; }

.text { white-space: pre-wrap; }
.card { margin-top: 8pt; padding: 9pt 12pt; border: 1px solid #e2e8f0; border-radius: 10pt; -webkit-box-decoration-break: clone; box-decoration-break: clone; }
.unbroken, tr, .tile { break-inside: avoid; }
.callout { margin-top: 10pt; padding: 8pt 12pt; border-radius: 10pt; }
.heading { display: flex; gap: 7pt; align-items: baseline; }
.heading h3 { flex: none; }
.heading .end { flex: none; margin-left: auto; }
.chip { display: inline-block; padding: 1pt 7pt; border-radius: 20pt; font-size: 0.85em; font-weight: 800; white-space: nowrap; }
.tiles { display: flex; flex-wrap: wrap; gap: 7pt; margin-top: 10pt; }
.tile { flex: 1 1 70pt; padding: 8pt 10pt; border: 1px solid #e2e8f0; border-radius: 10pt; font-size: 0.88em; }
.tile b { display: block; font-size: 17pt; font-weight: 900; line-height: 1.25; }
.tile.tinted { border-color: transparent; }
.columns { display: flex; gap: 10pt; break-inside: avoid; }
.columns > div { display: flex; flex: 1; flex-direction: column; min-width: 0; }
.columns h2 { margin-bottom: 0; }
.columns .card { flex: 1; }
.facts > div { display: flex; gap: 10pt; align-items: baseline; padding: 2pt 0; }
.facts dt { flex: 0 0 78pt; }
.facts dd { flex: 1; min-width: 0; }
.heading + .facts { margin-top: 4pt; }
.bar { height: 6pt; border-radius: 3pt; background: #e2e8f0; overflow: hidden; }
.bar div { height: 100%; background: #f97316; }
.signatures { display: flex; gap: 24pt; padding-top: 44pt; break-inside: avoid; }
.signatures p { flex: 1; padding-top: 3pt; border-top: 1px solid #64748b; font-size: 0.88em; color: #475569; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 4pt 7pt; border-bottom: 1px solid #e2e8f0; text-align: left; vertical-align: top; }
th { background: #f1f5f9; }
th.group { background: none; padding-top: 9pt; font-size: 1em; font-weight: 800; color: #0f172a; }
tr:has(.group) { break-after: avoid; }
.number { text-align: right; }
.middle { vertical-align: middle; }
.total td { font-weight: 800; background: #f8fafc; }
.borderless td { padding: 2pt 8pt 2pt 0; border: 0; vertical-align: middle; }
.files { margin-top: 6pt; }
.files tr:last-child td { border-bottom: 0; }
