import {
  describeCheck,
  describeHeadline,
  describeWarning,
  getWarningStatus,
} from '@/calculators/core/describeResult';
import type { CalculationResult, Check, Warning } from '@/calculators/core/result';
import type { Formatter } from '@/i18n/formatter';
import { STATUS_APPEARANCES } from '@/theme/tones';

import {
  renderCallout,
  renderGauge,
  renderSection,
  renderStatusBadge,
  renderStatusIcon,
} from '../elements';
import { markup, type Content, type Markup } from '../markup';

export function renderHeadline(
  { headline, highlights, status }: CalculationResult,
  formatter: Formatter,
): Markup {
  const { formatValue } = formatter;
  const highlightEntries = highlights.map(
    ({ label, value }) =>
      markup`<div><dt>${formatValue(label)}</dt><dd>${formatValue(value)}</dd></div>`,
  );
  return markup`
    <div class="headline ${STATUS_APPEARANCES[status ?? 'pass'].tone}">
      <div class="split">
        <div>
          <p>${formatValue(headline.label)}</p>
          <strong>${formatValue(describeHeadline(headline))}</strong>
          <p>${formatValue(headline.caption)}</p>
        </div>
        ${status && renderStatusBadge(status, formatter)}
      </div>
      ${highlights.length > 0 && markup`<dl>${highlightEntries}</dl>`}
    </div>`;
}

export function renderChecks(checks: Check[], formatter: Formatter): Content {
  const { t, formatValue } = formatter;
  const rows = checks.map((check) => {
    const { value, caption } = describeCheck(check);
    return markup`
      <div class="check">
        <div class="split">
          <span>${formatValue(check.label)}</span>
          ${renderStatusBadge(check.status, formatter)}
        </div>
        ${check.gauge && renderGauge(check.gauge, check.status)}
        <div class="split">
          ${value !== undefined && markup`<strong>${formatValue(value)}</strong>`}
          ${caption && markup`<span class="note">${formatValue(caption)}</span>`}
        </div>
      </div>`;
  });
  return renderSection(t('common.result.checks'), rows);
}

export function renderWarnings(warnings: Warning[], { t, formatValue }: Formatter): Content {
  const callouts = warnings.map((warning) => {
    const { title, body } = describeWarning(warning);
    const status = getWarningStatus(warning);
    const heading = [renderStatusIcon(status), formatValue(title)];
    return renderCallout(STATUS_APPEARANCES[status].tone, heading, formatValue(body));
  });
  return renderSection(t('common.result.warnings'), callouts);
}
