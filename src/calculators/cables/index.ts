import type { CalculatorDefinition } from '../core/definition';

export const cableCalculators: CalculatorDefinition[] = [];
