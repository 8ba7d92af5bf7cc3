import type { CalculatorDefinition } from '../core/definition';

export const powerQualityCalculators: CalculatorDefinition[] = [];
