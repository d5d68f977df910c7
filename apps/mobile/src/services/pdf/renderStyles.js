import { colorSchemes, fontFamilies } from '../../../styles/index.js';
import { markup } from './markup.js';

/** A4, in points. */
export const PAGE = { width: 595, height: 842, margin: 42 };

const { serif, serifSemiBold, regular, semiBold } = fontFamilies;
export const EMBEDDED_FONT_FAMILIES = [serif, serifSemiBold, regular, semiBold];

const colors = colorSchemes.light;

const baseRules = markup`
  @page {
    size: ${PAGE.width}pt ${PAGE.height}pt;
    @bottom-center { content: counter(page); font: 10px ${regular}, sans-serif; color: ${colors.textMuted}; }
  }
  @page :first { @bottom-center { content: none; } }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    font: 14px/21px ${regular}, sans-serif;
    color: ${colors.text};
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  h1, h2, h3 { font-family: ${serifSemiBold}, serif; font-weight: normal; }
  h2 { font-size: 28px; line-height: 36px; margin-bottom: 10px; break-after: avoid; }
  h4, b, th { font-family: ${semiBold}, sans-serif; font-weight: normal; }
  svg { display: block; width: 100%; }
  table { width: 100%; border-collapse: collapse; }
  section + section { margin-top: 32px; }
  section.new-page { break-before: page; margin-top: 0; }
  .unbroken { break-inside: avoid; }
  .caption { font-size: 12px; line-height: 16px; color: ${colors.textMuted}; }
  .empty { padding: 18px 20px; border-radius: 14px; background: ${colors.cardInset}; font: 16px/22px ${serif}, serif; }
`;

const pageMarginRule = markup`@page { margin: ${PAGE.margin}pt; }`;

const coverRules = markup`
  .cover { position: relative; border-radius: 28px; overflow: hidden; break-inside: avoid; }
  .cover div { position: absolute; top: 13%; width: 100%; text-align: center; font-size: 16px; }
  .cover .wordmark { font: 26px/32px ${serifSemiBold}, serif; margin-bottom: 64px; }
  .cover h1 { font-size: 64px; line-height: 76px; }
  .cover .dates { font: 21px/28px ${serif}, serif; margin: 14px 0 12px; }
`;

const calendarRules = markup`
  .legend { font-size: 12px; line-height: 16px; margin-bottom: 6px; }
  .legend span { display: inline-flex; align-items: center; margin-right: 18px; }
  .legend .day { font-size: 7px; margin: 0 6px 0 0; }
  .legend .fertile { border-radius: 4px; }
  .legend .note { width: 5px; }
  .legend .note::after { bottom: 50%; margin-bottom: -2px; left: 0; margin-left: 0; }
  .month-row { display: flex; padding-top: 14px; break-inside: avoid; }
  .month + .month { margin-left: 4%; }
  .columns-2 { font-size: 15px; padding-top: 22px; }
  .columns-2 .month { width: 48%; }
  .columns-3 { font-size: 10.5px; }
  .columns-3 .month { width: 30.66%; }
  .month h3 { font-size: 1.35em; line-height: 1.7; border-bottom: 1px solid ${colors.divider}; }
  .month table { table-layout: fixed; }
  .month th { font-size: 0.85em; line-height: 2.2; color: ${colors.textMuted}; }
  .month td { padding: 0.1em 0; }
  .day {
    position: relative; display: flex; align-items: center; justify-content: center;
    width: 2.3em; height: 2.3em; margin: 0 auto; border-radius: 50%; line-height: 1;
  }
  .outside { opacity: 0.3; }
  .logged { background: ${colors.logged}; color: ${colors.onLogged}; }
  .predicted { border: 1.5px dashed ${colors.logged}; color: ${colors.logged}; }
  .fertile { background: ${colors.fertile}; color: ${colors.onFertile}; border-radius: 30%; }
  .ovulation {
    background: ${colors.ovulation} content-box; color: ${colors.onOvulation};
    border: 1px solid ${colors.ovulation}; padding: 1.5px;
  }
  .note::after {
    content: ''; position: absolute; left: 50%; bottom: 0.22em; width: 0.28em; height: 0.28em;
    min-width: 3px; min-height: 3px; margin-left: -0.14em; border-radius: 50%; background: currentColor;
  }
  .ovulation.note::after { bottom: calc(0.22em - 1px); }
`;

const summaryRules = markup`
  .cycles tr { border-bottom: 1px solid ${colors.divider}; break-inside: avoid; }
  .cycles th, .cycles td { padding: 5px 12px 5px 0; text-align: left; white-space: nowrap; }
  .cycles thead { font-size: 12px; color: ${colors.textMuted}; }
  .cycles .bar-cell { width: 46%; padding-right: 0; }
  .bar, .bar div { height: 10px; border-radius: 5px; background: ${colors.divider}; }
  .bar div { background: ${colors.logged}; }
  .moods { display: flex; padding: 10px 0 16px; }
  .moods div { flex: 1; text-align: center; }
  .moods .face { width: 44px; margin: 0 auto 6px; }
  .moods b { display: block; }
`;

// Blocks rather than flex or grid, which WebKit does not split across pages.
const entryRules = markup`
  article { padding-bottom: 16px; }
  article > p, .photos { margin: 6px 0 0 48px; }
  .opening { break-inside: avoid; }
  .opening:not(:last-child), .prompt:not(:last-child) { break-after: avoid; }
  .banner { position: relative; margin-top: 10px; border-radius: 14px; overflow: hidden; }
  .banner h3 { position: absolute; left: 20px; top: 50%; margin-top: -14px; font-size: 22px; line-height: 28px; }
  header { position: relative; min-height: 52px; padding: 15px 0 0 48px; border-top: 1px solid ${colors.divider}; }
  .banner + header { border-top: none; }
  header .face { position: absolute; left: 0; top: 16px; width: 36px; height: 36px; }
  header span.face { border: 1.5px solid ${colors.divider}; border-radius: 50%; }
  h4 { font-size: 15px; }
  .prompt { font: 16px/22px ${serif}, serif; color: ${colors.link}; }
  .text { white-space: pre-wrap; orphans: 3; widows: 3; }
  .tags span {
    display: inline-block; margin: 2px 6px 0 0; padding: 1px 9px; border-radius: 8px;
    font: 11px/20px ${semiBold}, sans-serif; color: ${colors.link}; background: ${colors.cardInset};
  }
  .photos { font-size: 0; line-height: 0; }
  .photos img { margin: 4px 8px 4px 0; border-radius: 10px; vertical-align: top; object-fit: cover; break-inside: avoid; }
  .photos.thumbnail img { height: 110px; max-width: 280px; }
  .photos.full img { height: 210px; max-width: 100%; }
`;

export function renderStyles({ fontUris, declaresPageMargin }) {
  const fontRules = EMBEDDED_FONT_FAMILIES.map(
    family => markup`@font-face { font-family: ${family}; src: url(${fontUris[family]}); }`
  );
  const layoutRules = [baseRules, coverRules, calendarRules, summaryRules, entryRules];
  return markup`<style>${fontRules}${declaresPageMargin && pageMarginRule}${layoutRules}</style>`;
}
