const WORDING = {
  signIn: {
    subject: 'is your Ritu code',
    heading: 'Your sign-in code',
    instruction: 'Enter this code in Ritu to continue.',
  },
  deleteAccount: {
    subject: 'is your code to delete your Ritu account',
    heading: 'Delete your account',
    instruction: 'Enter this code on the deletion page to remove your Ritu account for good.',
  },
};
const FOOTER = 'If you did not ask for this code, you can ignore this message.';

const SERIF_FONTS = "Fraunces, Georgia, 'Times New Roman', serif";
const SANS_FONTS = "Figtree, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

// Mail clients need tables and inline styles. Nothing is fetched, so opening the mail is private.
function renderHtml({ heading, instruction, code, validity }) {
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${heading}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #2D1B0E !important; }
  .card { background: #47301F !important; }
  .inset { background: #573C28 !important; }
  .text { color: #FFF8F0 !important; }
  .muted { color: #DCC8B6 !important; }
  .brand { color: #F7BA53 !important; }
}
</style>
</head>
<body class="page" style="margin: 0; background: #FEDFCE;">
<table role="presentation" class="page" width="100%" style="background: #FEDFCE;"><tr>
<td align="center" style="padding: 40px 16px; font-family: ${SANS_FONTS};">
  <p class="brand" style="margin: 0 0 24px; font: 600 34px/42px ${SERIF_FONTS}; color: #96470F;">Ritu</p>
  <table role="presentation" class="card" width="100%" style="max-width: 440px; background: #FFFFFF; border-radius: 28px;"><tr>
  <td align="center" style="padding: 32px 24px;">
    <h1 class="text" style="margin: 0 0 8px; font: 600 22px/28px ${SERIF_FONTS}; color: #3E3E3E;">${heading}</h1>
    <p class="muted" style="margin: 0 0 24px; font-size: 16px; line-height: 22px; color: #585858;">${instruction}</p>
    <p class="inset text" style="margin: 0 0 24px; padding: 20px 0 20px 8px; background: #FFF4EA; border-radius: 18px; font-size: 34px; line-height: 42px; font-weight: 700; letter-spacing: 8px; color: #3E3E3E;">${code}</p>
    <p class="muted" style="margin: 0; font-size: 14px; line-height: 20px; color: #585858;">${validity}</p>
  </td>
  </tr></table>
  <p class="muted" style="margin: 24px 0 0; max-width: 400px; font-size: 12px; line-height: 16px; color: #585858;">${FOOTER}</p>
</td>
</tr></table>
</body>
</html>`;
}

export function renderCodeMail({ code, purpose, lifetimeMin }) {
  const { subject, heading, instruction } = WORDING[purpose];
  const validity = `It works once, for ${lifetimeMin} minutes. Please keep it to yourself.`;
  return {
    subject: `${code} ${subject}`,
    text: [`Your Ritu code is ${code}`, `${instruction}\n${validity}`, FOOTER].join('\n\n'),
    html: renderHtml({ heading, instruction, code, validity }),
  };
}
