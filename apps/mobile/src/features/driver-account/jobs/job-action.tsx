import type { ScheduledJob } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useAdapters } from '../../../adapters/adapters.ts';
import { api } from '../../../api/api.ts';
import { useErrorMessage } from '../../../api/use-error-message.ts';
import { useTransitionOrderMutation } from '../../../common/orders/order-endpoints.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { useToast } from '../../../ui/toast.tsx';

/** Claims an available job or releases a claimed one. */
export function JobAction({
  job,
  onDone,
}: {
  job: ScheduledJob;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { feedback } = useAdapters();
  const dispatch = useDispatch();
  const getErrorMessage = useErrorMessage();
  const [transitionOrder, transition] = useTransitionOrderMutation();
  const action = job.isClaimed ? 'release' : 'claim';

  async function applyAction(): Promise<void> {
    const { error } = await transitionOrder({ orderId: job.orderId, action });
    // A refusal can mean that another driver claimed the job, so the lists reload in both cases.
    dispatch(api.util.invalidateTags(['Jobs']));
    if (!error) {
      feedback.playHaptic('success');
      onDone();
      showToast(t(`driverAccount.jobs.${action}.done`), 'success');
    }
  }

  return (
    <>
      {transition.isError && <Banner tone="danger" message={getErrorMessage(transition.error)} />}
      <Button
        label={t(`driverAccount.jobs.${action}.action`)}
        variant={job.isClaimed ? 'danger' : 'primary'}
        isLoading={transition.isLoading}
        onPress={() => void applyAction()}
      />
    </>
  );
}
