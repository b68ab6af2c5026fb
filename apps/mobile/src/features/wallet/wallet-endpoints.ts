import type { BonusTransaction, Page, Wallet } from '@mobility/domain';
import { api, CURSOR_PAGINATION, getCursorParams } from '../../api/api.ts';

export const { useGetWalletQuery, useListBonusTransactionsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getWallet: build.query<Wallet, void>({
      query: () => ({ path: '/wallet' }),
      providesTags: ['Wallet'],
    }),
    listBonusTransactions: build.infiniteQuery<Page<BonusTransaction>, void, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({
        path: '/wallet/transactions',
        searchParams: getCursorParams(pageParam),
      }),
      providesTags: ['Wallet'],
    }),
  }),
});
