import type { ReactElement } from 'react';
import { Column } from '../../../ui/column.tsx';
import { useGetEarningsQuery } from '../driver-endpoints.ts';
import { LedgerBalanceRow } from '../earnings/ledger-balance-row.tsx';
import { TripsRow } from '../earnings/trips-row.tsx';
import { useCurrentCityDate } from '../earnings/use-current-city-date.ts';

/** A suspended driver still has trips and a balance to settle. */
export function PastWorkRows(): ReactElement {
  const { data: earnings } = useGetEarningsQuery(useCurrentCityDate());
  return (
    <Column>
      <TripsRow />
      {earnings && <LedgerBalanceRow owedAmount={earnings.owedAmount} />}
    </Column>
  );
}
