import escapeHtml from 'escape-html';
import { renderPage, renderParagraphs } from './layout.js';

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

function renderSection({ heading, paragraphs }) {
  return `<section><h2>${escapeHtml(heading)}</h2>${renderParagraphs(paragraphs)}</section>`;
}

export function renderLegalPage({ title, updatedOn, introduction, sections }) {
  return renderPage({
    title,
    content: `
      <p class="note">Updated ${dateFormat.format(new Date(updatedOn))}</p>
      <p class="introduction">${escapeHtml(introduction)}</p>
      ${sections.map(renderSection).join('')}`,
  });
}
