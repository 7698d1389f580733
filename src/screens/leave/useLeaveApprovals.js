import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useDecideLeaveRequestMutation,
  useRevokeLeaveApprovalMutation,
} from '../../api/generated/endpoints';
import { useRunAction, useToast } from '../../components';
import { usePagedQuery } from '../../hooks/usePagedQuery';

import { usePendingLeaveCount } from './usePendingLeaveCount';

const ARGS_BY_SEGMENT = { pending: { status: 'pending' }, decided: { decided: true } };

export function useLeaveApprovals() {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const showToast = useToast();
  const [segment, setSegment] = useState('pending');
  const [requestToReject, setRequestToReject] = useState(null);
  const query = usePagedQuery('listLeaveRequests', ARGS_BY_SEGMENT[segment]);
  const [decideRequest] = useDecideLeaveRequestMutation();
  const [revokeApproval] = useRevokeLeaveApprovalMutation();

  function approveRequest(request) {
    const args = { leaveRequestId: request.id, body: { status: 'approved' } };
    return runAction(() => decideRequest(args).unwrap(), {
      successMessage: t('leave.approvals.approved', { name: request.guard_name }),
    });
  }

  async function rejectRequest(reason) {
    const { id: leaveRequestId, status, guard_name: name } = requestToReject;
    const body = { decision_reason: reason };
    if (status === 'approved') {
      await revokeApproval({ leaveRequestId, body }).unwrap();
    } else {
      await decideRequest({ leaveRequestId, body: { ...body, status: 'rejected' } }).unwrap();
    }
    showToast(t('leave.approvals.rejected', { name }));
  }

  return {
    segment,
    setSegment,
    // The other segment's requests must not show while this one loads.
    query: { ...query, data: query.currentData },
    pendingCount: usePendingLeaveCount(),
    approveRequest,
    requestToReject,
    setRequestToReject,
    rejectRequest,
  };
}
