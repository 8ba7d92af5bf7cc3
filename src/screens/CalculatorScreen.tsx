import { getCalculator } from '@/calculators/registry';
import { CalculatorView } from '@/components/calculator/CalculatorView';
import { useCalculatorScreen } from '@/hooks/calculator/useCalculatorScreen';
import type { ScreenProps } from '@/navigation/routes';

function DraftCalculator({ calculatorId }: { calculatorId: string }) {
  const controller = useCalculatorScreen({
    definition: getCalculator(calculatorId),
    draftId: calculatorId,
  });
  return <CalculatorView controller={controller} />;
}

export function CalculatorScreen({ route }: ScreenProps<'Calculator'>) {
  const { calculatorId } = route.params;
  // Navigation reuses the route for another calculator, which must start from its own draft.
  return <DraftCalculator key={calculatorId} calculatorId={calculatorId} />;
}
