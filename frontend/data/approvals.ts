import { approvalRoutes, type Approval, type ApprovalKind } from '@diwan/contract/approvals';
import type { PagedList } from '@/components/kit/loadable';
import { call } from './http';
import { usePages } from './queries';

export interface ApprovalFilters {
  kind?: ApprovalKind;
}

export const approvalKeys = {
  lists: ['approval', 'list'],
  list: (filters: ApprovalFilters) => [...approvalKeys.lists, filters] as const,
} as const;

export const useApprovals = (filters: ApprovalFilters): PagedList<Approval> =>
  usePages(approvalKeys.list(filters), (cursor, signal) =>
    call(approvalRoutes.list, { query: { ...filters, cursor } }, { signal }),
  );
