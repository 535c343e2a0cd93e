import { useMutation, useQueryClient } from '@tanstack/react-query';

import { createReport, fetchOpenReports, resolveReport } from '../api/reports';
import { usePagedQuery } from './pagedQuery';
import { useToast } from './toast';

const RESULT_MESSAGES = {
  dismissed: 'Report dismissed',
  removed: 'Removed from Townbell',
  suspended: 'Account suspended',
};

export function useReportMutation() {
  return useMutation({ mutationFn: report => createReport(report) });
}

export function useOpenReports() {
  return usePagedQuery({ queryKey: ['reports'], fetchPage: fetchOpenReports });
}

export function useResolutionMutation(reportId, operation) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    mutationFn: () => resolveReport(reportId, operation),
    onSuccess: ({ resolution }) =>
      showToast({ message: RESULT_MESSAGES[resolution] }),
    onError: error => showToast({ message: error.message }),
    // A failure can mean that another admin has resolved the report.
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['reports'] }),
  });
}
