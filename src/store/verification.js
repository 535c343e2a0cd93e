import { useQuery } from '@tanstack/react-query';

import {
  addEditor,
  declineApplication,
  deleteDomainRequest,
  fetchPublisherForAdmin,
  fetchReviewQueue,
  putDomains,
  removeEditor,
  verifyApplication,
} from '../api/verification';
import { usePublisherMutation } from './ownPublishers';
import { usePagedQuery } from './pagedQuery';

export function useReviewQueue() {
  return usePagedQuery({
    queryKey: ['publishers', 'review-queue'],
    fetchPage: fetchReviewQueue,
  });
}

export function usePublisherForAdmin(publisherId) {
  return useQuery({
    queryKey: ['publishers', 'admin', publisherId],
    queryFn: () => fetchPublisherForAdmin(publisherId),
  });
}

export function useVerifyApplication(publisherId) {
  return usePublisherMutation(() => verifyApplication(publisherId));
}

export function useDeclineApplication(publisherId) {
  return usePublisherMutation(reason =>
    declineApplication(publisherId, reason),
  );
}

export function useApproveDomains(publisherId) {
  return usePublisherMutation(domains => putDomains(publisherId, domains));
}

export function useDeclineDomainRequest(publisherId) {
  return usePublisherMutation(() => deleteDomainRequest(publisherId));
}

export function useAddEditor(publisherId) {
  return usePublisherMutation(email => addEditor(publisherId, email));
}

export function useRemoveEditor(publisherId) {
  return usePublisherMutation(userId => removeEditor(publisherId, userId));
}
