import { cableSizing } from '../cable-sizing';
import type { CalculatorDefinition } from '../core/definition';
import { evFeeder } from '../ev-feeder';
import { voltageDrop } from '../voltage-drop';

export const cableCalculators: CalculatorDefinition[] = [voltageDrop, cableSizing, evFeeder];
