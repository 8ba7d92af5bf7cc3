import { lightColors as colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/metrics';
import { TONES } from '@/theme/tones';

import { markup } from './markup';

const toneRules = Object.entries(TONES).map(
  ([tone, { foreground, background }]) =>
    markup`.${tone} { --foreground: ${colors[foreground]}; --background: ${colors[background]}; }`,
);

// Lengths are in rem, so the root font size scales the report between paper and a phone.
// Rows that must not split are plain blocks, because WebKit, which prints on iOS, paginates flex and
// grid items unreliably. Floats are avoided, because a PDF lists their text out of reading order.
const paperRules = markup`
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html {
    color-scheme: only light; color: ${colors.textPrimary}; background: ${colors.cardBackground};
    font: 11.5px/1.4 -apple-system, Roboto, Inter, 'Segoe UI', Arial, sans-serif; overflow-wrap: anywhere;
    text-rendering: geometricPrecision; font-variant-ligatures: none; -webkit-text-size-adjust: 100%;
    -webkit-print-color-adjust: exact; print-color-adjust: exact;
  }
  strong, dd, th, h2, h3, .badge { font-weight: 600; }
  sub { font-size: .78em; line-height: 0; }
  h1 { font-size: 2rem; line-height: 1.2; letter-spacing: -.02em; }
  h2 { margin-bottom: .45rem; color: ${colors.accent}; font-size: 1.15rem; break-after: avoid; }
  h3 { padding: .6rem 0 .3rem; font-size: 1rem; }
  section { margin-top: 1.5rem; }
  article + article { break-before: page; }
  footer { margin-top: 1.6rem; break-before: avoid; }
  .unbreakable, .headline, .callout, .check, .step, tr { break-inside: avoid; }
  .split { display: flex; justify-content: space-between; align-items: baseline; gap: 1rem; }
  .note { color: ${colors.textTertiary}; font-size: .92rem; font-weight: 400; }
  .multiline { color: ${colors.textSecondary}; white-space: pre-wrap; }
  table + .note, .split + .note { margin-top: .4rem; }

  header {
    display: flex; justify-content: space-between; align-items: center; gap: .6rem 2rem;
    margin-bottom: 1.5rem; padding-bottom: 1rem; border-bottom: 2px solid ${colors.accent};
  }
  header div { color: ${colors.textTertiary}; text-align: right; }
  time { display: inline-block; }
  .brand { flex: none; display: flex; align-items: baseline; gap: .6rem; font-size: 1.5rem; }
  .brand svg { width: 2.4rem; height: 2.4rem; align-self: center; }
  .brand strong, .brand span { line-height: 2.4rem; }
  .facts { margin-top: .35rem; color: ${colors.textTertiary}; font-size: 1.05rem; line-height: 1.7; }
  .facts li { display: inline-block; }
  .facts li:not(:last-child)::after { content: '·'; margin: 0 .4em; }
  .facts + .facts { margin-top: 0; }

  .icon {
    width: .95em; height: .95em; margin-right: .35em; vertical-align: -.1em; fill: none;
    stroke: currentColor; stroke-width: 1.5; stroke-linecap: round; stroke-linejoin: round;
  }
  .badge {
    display: inline-block; flex: none; max-width: 100%; padding: .1rem .55rem; border-radius: ${radii.small}px;
    color: var(--foreground); background: var(--background); font-size: .9rem; line-height: 1.4;
  }
  .callout {
    margin-top: .5rem; padding: .75rem 1rem; border-radius: ${radii.small}px; background: var(--background);
  }
  .callout strong { color: var(--foreground); }
  .callout p, footer .callout strong { color: ${colors.textSecondary}; }
  .headline {
    margin-top: 1rem; padding: 1.1rem 1.4rem; border-radius: ${radii.control}px; background: var(--background);
  }
  .headline strong { display: block; font-size: 2.1rem; font-weight: 700; line-height: 1.25; }
  .headline dl {
    display: flex; flex-wrap: wrap; gap: .5rem 2.8rem; margin-top: .7rem; padding-top: .7rem;
    border-top: 1px solid ${colors.cardBackground};
  }
  .headline dt, .headline p { color: ${colors.textSecondary}; }
  .headline dd { font-size: 1.25rem; }
  .headline .badge { background: ${colors.cardBackground}; }

  .columns { display: table; table-layout: fixed; width: 100%; }
  .columns > div { display: table-cell; padding-right: 1.5rem; vertical-align: top; }
  .columns > div + div { padding: 0 0 0 1.5rem; }
  .entries { display: grid; grid-template-columns: 1fr 1fr; column-gap: 3rem; }
  .columns .entries { display: block; }
  .entries > div { display: flex; justify-content: space-between; gap: 1rem; }
  .entries > div, .check, .step, th, td { padding: .33rem 0; border-top: 1px solid ${colors.divider}; }
  .entries dt, .step .label { color: ${colors.textTertiary}; }
  .entries dd { flex: none; max-width: 60%; text-align: right; }
  .check, .bar { padding: .45rem 0; }
  .bar strong, .check strong { flex: none; max-width: 60%; }
  .gauge { display: block; width: 100%; height: 12px; margin: .2rem 0; overflow: visible; fill: var(--foreground); }
  .gauge .track { fill: ${colors.divider}; }
  .gauge line { stroke: ${colors.textPrimary}; stroke-width: 2; }
  .triangle {
    display: block; width: 100%; max-width: ${sizes.figureMaximumWidth}px; overflow: visible;
    font-size: 12.5px; font-weight: 600; stroke-linecap: round;
  }

  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  th, td { padding-left: .8rem; text-align: right; vertical-align: baseline; overflow-wrap: break-word; }
  tr > :first-child { padding-left: 0; text-align: left; overflow-wrap: anywhere; }
  tbody th { font-variant-numeric: normal; }
  thead th { border-top: 0; color: ${colors.textTertiary}; font-size: .92rem; vertical-align: bottom; }
  .stacking { table-layout: fixed; font-variant-numeric: normal; }
  .stacking th, .stacking td { text-align: left; }
  .summary tbody th, .summary td { vertical-align: top; }
  .summary tr > :first-child { width: 28%; }
  .summary thead th:nth-child(2) { width: 26%; }
  .options tr > * + * { padding-left: 1.6rem; }
  .unbreakable + .pack, .pack table { margin-top: .5rem; }

  .step > div { display: flex; align-items: baseline; gap: 1rem; }
  .step .label { flex: 0 0 29%; }
  .step .formula { flex: 1; }
  .step .formula span { display: inline-block; }
  .step strong { flex: none; max-width: 25%; text-align: right; }
  .assumptions li { margin: .25rem 0 0 1.3rem; color: ${colors.textSecondary}; }`;

const previewRules = markup`
  @media screen {
    html { font-size: 14px; }
    body { padding: ${spacing.xxl}px; }
    article + article { margin-top: 2rem; padding-top: 2rem; border-top: 2px solid ${colors.accent}; }
  }
  @media screen and (max-width: 340px) {
    html { font-size: 13px; }
  }
  @media screen and (max-width: 600px) {
    body { padding: ${spacing.lg}px; }
    h1 { font-size: 1.6rem; }
    header, .check .split, .headline .split { flex-wrap: wrap; row-gap: .4rem; }
    header div { text-align: left; }
    .facts { font-size: 1rem; line-height: 1.5; }
    .facts li { display: block; }
    .facts li:not(:last-child)::after { content: none; }
    .headline { padding: 1rem; }
    .headline dl { column-gap: 1.1rem; }
    .headline dt { font-size: .92rem; }
    .headline dd { font-size: 1.08rem; }
    .columns, .columns > div, .columns > div + div { display: block; padding: 0; }
    .entries, .step > div { display: block; }
    .step { padding: .6rem 0; }
    .step strong::before { content: '= '; }
    table { font-size: .92rem; font-variant-numeric: normal; }
    .unbreakable:has(table) { overflow-x: auto; }
    th, td { padding-left: .3rem; }
    thead th, td .badge { font-size: .86rem; }
    tr > :first-child { overflow-wrap: break-word; }
    .stacking thead { display: none; }
    .stacking, .stacking tbody, .stacking tr { display: block; font-size: 1rem; }
    .stacking tr { padding: .6rem 0; border-top: 1px solid ${colors.divider}; }
    .stacking tbody th, .stacking td { display: block; padding: .15rem 0; border: 0; }
    .stacking tr > :first-child { width: auto; overflow-wrap: anywhere; }
    .stacking td { display: flex; gap: 1rem; text-align: right; }
    .stacking td::before { content: attr(data-header); flex: 0 0 38%; color: ${colors.textTertiary}; text-align: left; }
    .stacking td > div { flex: 1; min-width: 0; }
  }`;

export const STYLE_SHEET = markup`<style>${toneRules}${paperRules}${previewRules}</style>`;
