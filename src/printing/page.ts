import { Asset } from 'expo-asset';
import { i18n } from '@/locales/i18n';
import { colors, radius, tones } from '@/theme/tokens';
import { fontFiles } from '@/theme/type';
import { html, type Markup } from './html';

export interface Page {
  title: string;
  subtitle?: string;
  footer?: string;
  body: Markup;
}

// A phone's print view may not open the app's own files, and then falls back to a system face.
const DISPLAY = '900 1em OverlockBlack, ui-rounded, system-ui, sans-serif';

const STYLES = `
  @page { margin: 16mm; }
  body { margin: 0; color: ${colors.ink}; font: 11pt/1.4 Shanti, system-ui, sans-serif; }
  h1, h2, th, dd, strong, .figure, li::marker { font: ${DISPLAY}; }
  h1, p, li, td { overflow-wrap: break-word; }
  h1 { margin: 0; font-size: 24pt; }
  h2 { margin: 18pt 0 4pt; font-size: 15pt; break-after: avoid; }
  p { margin: 4pt 0; }
  header { margin-bottom: 12pt; }
  footer { margin-top: 18pt; padding-top: 6pt; border-top: 1px solid ${colors.ink}; font-size: 9pt; }
  table { width: 100%; border-collapse: collapse; }
  tr, li { break-inside: avoid; }
  th, td { padding: 5pt 12pt 5pt 0; text-align: left; vertical-align: baseline; }
  th:last-child, td:last-child { padding-right: 0; }
  thead th { border-bottom: 1px solid ${colors.ink}; }
  td { border-bottom: 1px solid ${colors.rule}; }
  ol { margin: 0; padding-left: 20pt; }
  li { margin: 6pt 0; white-space: pre-line; }
  .facts { display: flex; flex-wrap: wrap; gap: 8pt 24pt; margin: 12pt 0; padding: 10pt 14pt; }
  .facts { border: 1px solid ${colors.ink}; border-radius: ${radius.card}px; }
  .thirds { display: grid; grid-template-columns: repeat(3, 1fr); }
  dt { color: ${colors.muted}; font-size: 9pt; }
  dd { margin: 0; font-size: 14pt; }
  .figure { text-align: right; white-space: nowrap; }
  .muted { color: ${colors.muted}; }
  .bad { color: ${tones.bad.text}; }
  .pending { color: ${tones.pending.text}; }
`;

function fontFace(name: keyof typeof fontFiles, weight: number): string {
  const source = `url("${Asset.fromModule(fontFiles[name]).uri}")`;
  return `@font-face { font-family: ${name}; font-weight: ${weight}; font-display: swap; src: ${source}; }`;
}

/** One figure of a `<dl class="facts">`. */
export function fact(name: string, value: string, tone = ''): Markup {
  return html`<div>
    <dt>${name}</dt>
    <dd class="${tone}">${value}</dd>
  </div>`;
}

/** A whole document in the app's look, on white paper. */
export function printablePage({ title, subtitle, footer, body }: Page): string {
  const styles = `<style>${fontFace('OverlockBlack', 900)}${fontFace('Shanti', 400)}${STYLES}</style>`;
  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${{ markup: styles }}
      </head>
      <body>
        <header>
          <h1>${title}</h1>
          ${subtitle && html`<p class="muted">${subtitle}</p>`}
        </header>
        <main>${body}</main>
        ${footer && html`<footer class="muted">${footer}</footer>`}
      </body>
    </html>`.markup;
}
