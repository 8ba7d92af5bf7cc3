import { APP_VERSION } from '@/appVersion';
import { formatFullDate, formatTime } from '@/i18n/formatDate';
import { lightColors } from '@/theme/colors';

import { renderCallout } from './elements';
import { markup, type Content, type Markup } from './markup';
import type { ReportContext } from './report';
import { STYLE_SHEET } from './styleSheet';

/** The paths are those of assets/mark.svg. */
const LOGO = markup`
  <svg viewBox="0 0 100 100" aria-hidden="true">
    <rect width="100" height="100" rx="26" fill="${lightColors.brand}"/>
    <path d="M21 74H77V52Z" fill="${lightColors.onBrand}" fill-opacity=".45"/>
    <path d="M21 74H77V25ZL77 52" fill="none" stroke="${lightColors.onBrand}" stroke-width="5.5"
      stroke-linejoin="round" stroke-linecap="round"/>
  </svg>`;

/** Renders a title above a line of `facts`, of which the empty ones are skipped. */
export function renderTitleBlock(title: string, facts: Content[]): Markup {
  const items = facts.filter(Boolean).map((fact) => markup`<li>${fact}</li>`);
  return markup`<h1>${title}</h1><ul class="facts">${items}</ul>`;
}

interface DocumentContent {
  type: 'calculation' | 'project';
  title: string;
  body: Markup;
}

/** Wraps `body` in a self-contained document that can load nothing and ends with the disclaimer. */
export function renderDocument(
  { type, title, body }: DocumentContent,
  { formatter, createdAt, preparedBy }: ReportContext,
): string {
  const { t, language } = formatter;
  const date = formatFullDate(createdAt, formatter);
  const author = preparedBy.trim();
  return markup`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
        <title>${title}</title>
        ${STYLE_SHEET}
      </head>
      <body>
        <header>
          <p class="brand">${LOGO}<strong>Kilovar</strong><span class="note">${APP_VERSION}</span></p>
          <div>
            <p>${t(`report.types.${type}`)} · <time>${t('report.dateAndTime', { date, time: formatTime(createdAt, formatter) })}</time></p>
            ${author && markup`<p>${t('report.preparedBy', { name: author })}</p>`}
          </div>
        </header>
        <main>${body}</main>
        <footer>${renderCallout('neutral', t('common.disclaimer.title'), t('common.disclaimer.text'))}</footer>
      </body>
    </html>`.toString();
}
