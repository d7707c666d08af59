import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { LocationStep } from './LocationStep';
import { NotificationsStep } from './NotificationsStep';
import { PurposeStep } from './PurposeStep';
import { SmartHomeStep } from './SmartHomeStep';
import { useBackPress } from '../../components/useBackPress';
import { useActions } from '../../store/StoreProvider';
import { useTask } from '../../store/useTask';

const STEPS = [PurposeStep, LocationStep, NotificationsStep, SmartHomeStep];

export function OnboardingScreen(): ReactNode {
  const { completeOnboarding } = useActions();
  const { runTask } = useTask();
  const isFocused = useIsFocused();
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex];

  function showNextStep(): void {
    if (stepIndex === STEPS.length - 1) void runTask(completeOnboarding);
    // A request can finish after the user has skipped its step.
    else
      setStepIndex((currentIndex) => (currentIndex === stepIndex ? stepIndex + 1 : currentIndex));
  }

  useBackPress(() => setStepIndex(stepIndex - 1), isFocused && stepIndex > 0);

  return Step && <Step stepIndex={stepIndex} stepCount={STEPS.length} onNext={showNextStep} />;
}
