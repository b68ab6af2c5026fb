import { formatMoney, MAX_EARLY_START_MS, type Order } from '@mobility/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { match } from 'ts-pattern';
import { useAdapters } from '../../../adapters/adapters.ts';
import { type StoreState, useAppDispatch } from '../../../api/app-thunk.ts';
import { selectDevicePosition } from '../../../common/location/location-slice.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useDebouncedValue } from '../../../state/use-debounced-value.ts';
import { useHasPassed } from '../../../state/use-has-passed.ts';
import { Button } from '../../../ui/button.tsx';
import { ConfirmSheet } from '../../../ui/confirm-sheet.tsx';
import { Text } from '../../../ui/text.tsx';
import type { StepAction } from '../outbox/driver-outbox-slice.ts';
import { queueStep } from '../outbox/queue-step.ts';
import {
  DOUBLE_TAP_GUARD_MS,
  findStepConfirmation,
  getNextAction,
  type StepConfirmation,
} from './order-steps.ts';

interface Prompt {
  action: StepAction;
  title: string;
  message: string;
  confirmLabel: string;
}

function findEarliestStart({ state, scheduledAt }: Order): Date | undefined {
  return state === 'arrived' && scheduledAt !== null
    ? new Date(Date.parse(scheduledAt) - MAX_EARLY_START_MS)
    : undefined;
}

export function StepButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatTime } = useFormatters();
  const { feedback } = useAdapters();
  const dispatch = useAppDispatch();
  const store = useStore<StoreState>();
  // The prompt outlives `isPromptOpen`, so that the sheet keeps its text while it closes.
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const action = getNextAction(order);
  const isGuarded = useDebouncedValue(action, DOUBLE_TAP_GUARD_MS) !== action;
  const earliestStart = findEarliestStart(order);
  const isTooEarly = !useHasPassed(earliestStart) && earliestStart !== undefined;
  const label =
    action === 'arrive' ? t('driver.order.arrive') : t(`driver.steps.${order.service}.${action}`);

  function formatTitle(confirmation: StepConfirmation): string {
    return match(confirmation)
      .with({ reason: 'deposit' }, () =>
        t('driver.confirm.deposit', { amount: formatMoney(order.deposit) }),
      )
      .with({ reason: 'rentalReturn' }, () => t('driver.confirm.rentalReturn'))
      .otherwise(({ reason, distanceKm }) =>
        t(`driver.confirm.${reason}`, { distance: formatDistance(distanceKm) }),
      );
  }

  function applyStep(stepAction: StepAction): void {
    feedback.playHaptic('success');
    setIsPromptOpen(false);
    dispatch(queueStep(order.id, stepAction));
  }

  function requestStep(): void {
    const confirmation = findStepConfirmation(order, selectDevicePosition(store.getState()));
    if (!confirmation) {
      applyStep(action);
      return;
    }
    const message = t(`driver.confirm.${confirmation.reason}Hint`);
    setPrompt({ action, title: formatTitle(confirmation), message, confirmLabel: label });
    setIsPromptOpen(true);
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
        isLoading={isGuarded}
        isDisabled={isTooEarly}
        onPress={requestStep}
      />
      {prompt && (
        <ConfirmSheet
          isOpen={isPromptOpen}
          title={prompt.title}
          message={prompt.message}
          confirmLabel={prompt.confirmLabel}
          cancelLabel={t('driver.confirm.notYet')}
          onConfirm={() => applyStep(prompt.action)}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}
