import escapeHtml from 'escape-html';

/** @param {{ title: string, content: string }} page `title` is text and `content` is HTML. */
export function renderPage({ title, content }) {
  return `<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)} · Ritu</title>
    <link rel="icon" href="/assets/icon.svg">
    <link rel="stylesheet" href="/assets/pages.css">
  </head>
  <body>
    <header>Ritu</header>
    <main>
      <h1>${escapeHtml(title)}</h1>
      ${content}
    </main>
    <footer>
      <a href="/privacy">Privacy</a>
      <a href="/terms">Terms</a>
      <a href="/delete-account">Delete your account</a>
    </footer>
  </body>
</html>`;
}

export function renderParagraphs(paragraphs) {
  return paragraphs.map(paragraph => `<p>${escapeHtml(paragraph)}</p>`).join('');
}

export function renderMessagePage(title, paragraphs) {
  return renderPage({ title, content: `<section>${renderParagraphs(paragraphs)}</section>` });
}

export function sendPage(reply, html) {
  return reply.type('text/html; charset=utf-8').send(html);
}
