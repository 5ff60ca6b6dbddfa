import escape from 'escape-html';
import type { Mail } from './mailer';

/** A paragraph, a button or a code to type. */
export type Block = string | { label: string; link: string } | { code: string };

const STYLES = {
  page: 'margin:0;padding:24px 16px;background:#FFF8E7;color:#1A1A1D;font:16px/1.5 system-ui,sans-serif',
  card: 'max-width:480px;margin:0 auto;padding:8px 24px;border:1px solid #1A1A1D;border-radius:16px;background:#FFFEFA',
  title: 'font-size:22px;line-height:1.3',
  button:
    'display:inline-block;padding:14px 24px;border-radius:16px;background:#1A1A1D;color:#FFFEFA;font-weight:700;text-decoration:none',
  code: 'padding:12px;border-radius:12px;background:#F6EFDC;font:700 20px ui-monospace,monospace;text-align:center',
};

function asText(block: Block): string {
  if (typeof block === 'string') return block;
  return 'link' in block ? block.link : block.code;
}

function asHtml(block: Block): string {
  if (typeof block === 'string') return `<p>${escape(block)}</p>`;
  return 'link' in block
    ? `<p><a href="${escape(block.link)}" style="${STYLES.button}">${escape(block.label)}</a></p>`
    : `<p style="${STYLES.code}">${escape(block.code)}</p>`;
}

/** The same words as text and as HTML. */
export function layOut(to: string, subject: string, blocks: Block[]): Mail {
  return {
    to,
    subject,
    text: `${blocks.map(asText).join('\n\n')}\n`,
    html: `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
<body style="${STYLES.page}"><div style="${STYLES.card}">
<h1 style="${STYLES.title}">${escape(subject)}</h1>
${blocks.map(asHtml).join('\n')}
</div></body>
</html>`,
  };
}
