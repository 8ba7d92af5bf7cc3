import { expect, test } from '@playwright/test';
import { getDocumentProxy } from 'unpdf';

import { CALCULATORS } from '../src/calculators/registry';
import { formatStep } from '../src/i18n/formatStep';
import { LANGUAGES } from '../src/i18n/languages';
import { addPageRule, PAGE_MARGIN_PT, PAGE_SIZES_PT, PAPER_SIZES } from '../src/reports/page';
import { renderCalculationReport } from '../src/reports/renderCalculation';
import { renderProjectEntry, renderProjectReport } from '../src/reports/renderProject';
import { createCalculation, createReportContext } from '../test/reportFixtures';
import { createAppPage } from './appPage';

const LONG_TITLE = 'W'.repeat(80);
const TOLERANCE_PT = 1;
/** The 11.5 px of the style sheet. Chromium shrinks a page whose content is too wide. */
const BODY_FONT_SIZE_PT = 8.625;

/** The calculators with the longest formulas come first, and the list repeats to twelve. */
function createProjectCalculations() {
  const getFormulaLength = ({ result }) =>
    Math.max(...result.steps.map(({ formula }) => formula.length));
  const examples = CALCULATORS.map(({ id }) =>
    createCalculation(id, { title: LONG_TITLE, projectName: LONG_TITLE }),
  ).sort((first, second) => getFormulaLength(second) - getFormulaLength(first));
  return Array.from({ length: 12 }, (_record, index) => examples[index % examples.length]);
}

function createProjectHtml(calculations, context) {
  const entries = calculations.map((calculation, index) =>
    renderProjectEntry(calculation, index, context.formatter),
  );
  const project = { name: LONG_TITLE, notes: 'Commissioning of bays 1 to 12.\n'.repeat(3) };
  return renderProjectReport(project, entries, context);
}

/** Prints `html` and returns each page's size and text items, without the page number. */
async function printPages(page, html, paperSize) {
  await page.setContent(addPageRule(html, paperSize));
  const pdf = await getDocumentProxy(new Uint8Array(await page.pdf({ preferCSSPageSize: true })));
  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_page, index) => {
      const pdfPage = await pdf.getPage(index + 1);
      const items = (await pdfPage.getTextContent({ disableNormalization: true })).items
        .filter(({ str }) => str.trim() !== '')
        .map(({ str, transform: [, , , , x, y], width, height }) => ({ str, x, y, width, height }))
        .filter(({ str, y }) => y > PAGE_MARGIN_PT || !/^[\d /]+$/.test(str));
      return { ...pdfPage.getViewport({ scale: 1 }), items };
    }),
  );
}

/**
 * Drops white space and masks Chinese characters, which a PDF maps back to Unicode only if the
 * machine has a Chinese font.
 */
function normalizeText(text) {
  return text
    .replace(/[\0\u2E80-\uFFFF]/g, '□')
    .normalize('NFKC')
    .replace(/\s/g, '');
}

const joinItems = (items) => normalizeText(items.map(({ str }) => str).join(''));

function expectIntactPages(pages, paperSize) {
  const { width, height } = PAGE_SIZES_PT[paperSize];
  const margin = PAGE_MARGIN_PT - TOLERANCE_PT;
  for (const [index, page] of pages.entries()) {
    const label = `page ${index + 1}`;
    const clippedItems = page.items.filter(
      (item) =>
        item.x < margin ||
        item.y < margin ||
        item.x + item.width > width - margin ||
        item.y > height - margin,
    );
    expect(Math.abs(page.width - width), label).toBeLessThanOrEqual(TOLERANCE_PT);
    expect(Math.abs(page.height - height), label).toBeLessThanOrEqual(TOLERANCE_PT);
    expect(page.items.length, label).toBeGreaterThan(0);
    expect(clippedItems, label).toEqual([]);
  }
  expect(pages.at(-1).items.at(-1).height).toBeCloseTo(BODY_FONT_SIZE_PT, 1);
}

function expectUnbrokenSteps(pages, calculations, { separators }) {
  const pageTexts = pages.map(({ items }) => joinItems(items));
  const brokenSteps = calculations
    .flatMap(({ result }) => result.steps)
    .map((step) => formatStep(step, separators))
    .map(({ equation, substitution, value }) =>
      normalizeText(`${equation.replaceAll('_', '')}=${substitution}${value}`),
    )
    .filter((stepText) => !pageTexts.some((pageText) => pageText.includes(stepText)));
  expect(brokenSteps).toEqual([]);
}

function expectDisclaimerLast(pages, { t }) {
  const disclaimer = normalizeText(t('common.disclaimer.text'));
  const itemsFromTop = [...pages.at(-1).items].sort((first, second) => second.y - first.y);
  expect(joinItems(itemsFromTop).slice(-disclaimer.length)).toBe(disclaimer);
}

for (const language of LANGUAGES) {
  const context = createReportContext(language, { preparedBy: LONG_TITLE });

  for (const paperSize of PAPER_SIZES) {
    test(`the power-factor report prints whole on ${paperSize} in ${language}`, async ({
      page,
    }) => {
      const calculation = createCalculation('power-factor-correction', { title: '<b>&"' });
      const pages = await printPages(
        page,
        renderCalculationReport(calculation, context),
        paperSize,
      );

      expect(joinItems(pages[0].items)).toContain('<b>&"');
      expectIntactPages(pages, paperSize);
      expectUnbrokenSteps(pages, [calculation], context.formatter);
      expectDisclaimerLast(pages, context.formatter);
    });

    test(`a twelve-record project prints whole on ${paperSize} in ${language}`, async ({
      page,
    }) => {
      const calculations = createProjectCalculations();
      const pages = await printPages(page, createProjectHtml(calculations, context), paperSize);

      const headings = pages.map(({ items }) => /^(\d+)\.W{80}/.exec(joinItems(items))?.[1]);
      expect(headings.filter(Boolean).join(' ')).toBe('1 2 3 4 5 6 7 8 9 10 11 12');
      expectIntactPages(pages, paperSize);
      expectUnbrokenSteps(pages, calculations, context.formatter);
      expectDisclaimerLast(pages, context.formatter);
    });
  }

  test(`a project report fits the preview of a 320-point phone in ${language}`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 304, height: 568 });
    await page.setContent(createProjectHtml(createProjectCalculations(), context));
    const overflowingTexts = await page
      .locator('body, body :not(svg, svg *)')
      .evaluateAll((elements) =>
        elements
          .filter(
            ({ scrollWidth, clientWidth }) => clientWidth > 0 && scrollWidth > clientWidth + 1,
          )
          .map(({ textContent }) => textContent.trim().slice(0, 60)),
      );
    expect(overflowingTexts).toEqual([]);
  });
}

test('the preview shows the report between the header and its buttons', async ({ page }) => {
  const app = createAppPage(page);
  await app.launch();
  await app.calculateExample('power-factor-correction');
  await app.pressButton('Export PDF');

  const heading = page.frameLocator('iframe').getByRole('heading', { level: 1 });
  await expect(heading).toHaveText('Power-factor correction');
  await expect(page.getByRole('button', { name: 'Share' })).toBeInViewport({ ratio: 1 });
  expect((await page.locator('iframe').boundingBox()).height).toBeGreaterThan(600);
});
