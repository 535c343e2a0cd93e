import { useMutation, useQueryClient } from '@tanstack/react-query';

import { createReport, fetchOpenReports, resolveReport } from '../api/reports';
import { usePagedQuery } from './pagedQuery';

export function useCreateReport() {
  return useMutation({ mutationFn: report => createReport(report) });
}

export function useOpenReports() {
  return usePagedQuery({ queryKey: ['reports'], fetchPage: fetchOpenReports });
}

/** The mutation's variable is "dismiss", "remove" or "suspend". */
export function useResolveReport(reportId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: operation => resolveReport(reportId, operation),
    // A failure can mean that another admin has resolved the report.
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['reports'] }),
  });
}
