import { compileTemplate } from '../templates.js';

const renderHtml = compileTemplate(new URL('mail.hbs', import.meta.url));

function renderText({ heading, paragraphs, details = [], action, footnote }) {
  const blocks = [
    heading,
    ...paragraphs,
    details.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    action && `${action.label}:\n${action.url}`,
    footnote,
    'Thermoroll',
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

export function renderMail(content, publicUrl) {
  return {
    html: renderHtml({ ...content, publicUrl, preheader: content.paragraphs[0] }),
    text: renderText(content),
  };
}
