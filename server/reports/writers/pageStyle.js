import { HEADER_FILL, INK, RULE_COLOR, TOTAL_FILL, WHITE } from './look.js';

export const STYLE = `
@page { size: A4 landscape; margin: 10mm }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { margin: 0; color: ${INK}; font: 8pt/1.3 -apple-system, Roboto, Arial, sans-serif; -webkit-text-size-adjust: none }
h1 { margin: 0; font-size: 15pt }
h2 { margin: 5mm 0 0; font-size: 11pt; break-after: avoid }
p { margin: 1mm 0 0 }
.key { display: inline-block; margin-right: 1.5mm; padding: .5mm 2.5mm; border-radius: 1mm }
table { width: 100%; margin-top: 3mm; border-collapse: collapse }
tr, .pair, .whole { break-inside: avoid }
th, td { padding: .9mm 1.3mm; text-align: left; vertical-align: top; white-space: nowrap }
th { background: ${HEADER_FILL}; color: ${WHITE}; white-space: normal }
td { border-bottom: .5pt solid ${RULE_COLOR} }
.site { font-size: 10pt; overflow-wrap: anywhere }
td.text { min-width: 19mm; white-space: normal; overflow-wrap: anywhere }
td.position { white-space: pre }
.minutes, .number, .decimal { text-align: right }
.days { font-size: 6.5pt }
.days td:first-child { width: 42mm }
.days th, .days td { padding: .9mm .7mm }
.days .day { width: 6.3mm; padding: .9mm .2mm; text-align: center; border-left: .5pt solid ${RULE_COLOR} }
.days .day.bar { width: 4.4mm }
.total td { background: ${TOTAL_FILL}; font-weight: 700 }
.pair tr:first-child td { border-bottom: 0 }
.days .pair td.day { background-clip: content-box; padding: 1mm 0 0 }
.days .thin td { height: 2mm; padding: 0 }
.days .thin td.day { height: 2.6mm; padding: .5mm 0 .8mm }
.sheet + .sheet { break-before: page }
.sheet h2 { margin-top: 3mm; padding: 1.5mm 2.5mm; font-size: 13pt; overflow-wrap: anywhere }
.sheet p { font-size: 9pt; break-after: avoid }
.sheet .note { margin-top: 2mm; break-before: avoid }
.sheet .days { width: auto; font-size: 8.5pt }
.sheet .days td:first-child { width: 45mm; min-width: 30mm }
.sheet .days th, .sheet .days td { padding: .5mm 1mm }
.sheet .days .day { width: 10.5mm; min-width: 10.5mm; padding: .5mm .2mm }
.sheet .days .site { padding: .5mm 1mm; font-size: 8pt }
.signing { display: flex; gap: 10mm; padding-top: 13mm; font-size: 9pt; break-inside: avoid; break-before: avoid }
.signing span { flex: 1; padding-top: 1mm; border-top: .75pt solid ${INK} }
`;
