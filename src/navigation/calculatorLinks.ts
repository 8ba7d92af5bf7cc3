import { findCalculator } from '@/calculators/registry';

import { HOME_ROUTE, type StackRoute } from './routes';

const CALCULATOR_URL_PATTERN = /^(?:app|kilovar):\/\/\/?calc\/([^/?#]+)\/?(?:[?#].*)?$/;

/** Uses the `kilovar` scheme, because another app may also register `app`. */
export function createCalculatorUrl(calculatorId: string): string {
  return `kilovar://calc/${calculatorId}`;
}

/** Returns the calculator of `url` above Home, or Home alone if `url` names no calculator. */
export function getLinkedStack(url: string): StackRoute[] {
  const calculatorId = CALCULATOR_URL_PATTERN.exec(url.trim().toLowerCase())?.[1];
  return calculatorId !== undefined && findCalculator(calculatorId)
    ? [HOME_ROUTE, { name: 'Calculator', params: { calculatorId } }]
    : [HOME_ROUTE];
}
