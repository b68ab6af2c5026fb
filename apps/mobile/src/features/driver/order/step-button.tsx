import { MAX_EARLY_START_MS, type Order } from '@mobility/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useAdapters } from '../../../adapters/adapters.ts';
import { type StoreState, useAppDispatch } from '../../../api/app-thunk.ts';
import { selectDevicePosition } from '../../../common/location/location-slice.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useHasPassed } from '../../../state/use-has-passed.ts';
import { Button } from '../../../ui/button.tsx';
import { Text } from '../../../ui/text.tsx';
import { useSheet } from '../../../ui/use-sheet.ts';
import type { StepAction } from '../outbox/driver-outbox-slice.ts';
import { queueStep } from '../outbox/queue-step.ts';
import { useDoubleTapGuard } from '../use-double-tap-guard.ts';
import { findStepConfirmation, getNextAction, type StepConfirmation } from './order-steps.ts';
import { StepConfirmationSheet } from './step-confirmation-sheet.tsx';

interface Prompt {
  action: StepAction;
  label: string;
  confirmation: StepConfirmation;
}

function findEarliestStart({ state, scheduledAt }: Order): Date | undefined {
  return state === 'arrived' && scheduledAt !== null
    ? new Date(Date.parse(scheduledAt) - MAX_EARLY_START_MS)
    : undefined;
}

export function StepButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { feedback } = useAdapters();
  const dispatch = useAppDispatch();
  const store = useStore<StoreState>();
  // The prompt outlives `sheet.isOpen`, so that the sheet keeps its text while it closes.
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  const sheet = useSheet();
  const action = getNextAction(order);
  const isGuarded = useDoubleTapGuard(action);
  const earliestStart = findEarliestStart(order);
  const isTooEarly = !useHasPassed(earliestStart) && earliestStart !== undefined;
  const label =
    action === 'arrive' ? t('driver.order.arrive') : t(`driver.steps.${order.service}.${action}`);

  function applyStep(stepAction: StepAction): void {
    feedback.playHaptic('success');
    sheet.close();
    dispatch(queueStep(order.id, stepAction));
  }

  function requestStep(): void {
    const confirmation = findStepConfirmation(order, selectDevicePosition(store.getState()));
    if (!confirmation) {
      applyStep(action);
      return;
    }
    setPrompt({ action, label, confirmation });
    sheet.open();
  }

  return (
    <>
      {isTooEarly && (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('driver.order.startAllowedAt', { time: formatTime(earliestStart) })}
        </Text>
      )}
      <Button
        label={label}
        size="large"
        isInert={isGuarded}
        isDisabled={isTooEarly}
        onPress={requestStep}
      />
      {prompt && (
        <StepConfirmationSheet
          confirmation={prompt.confirmation}
          stepLabel={prompt.label}
          isOpen={sheet.isOpen}
          onConfirm={() => applyStep(prompt.action)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
