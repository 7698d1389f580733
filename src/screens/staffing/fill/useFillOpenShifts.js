import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  endpointsApi,
  useAcceptFillProposalMutation,
  useCreateFillProposalMutation,
  useDiscardFillProposalMutation,
  useGetFillProposalQuery,
} from '../../../api/generated/endpoints';
import { useRunAction, useToast } from '../../../components';
import { summarizeProposal } from '../../../lib/staffing';

const POLLING_INTERVAL_MS = 500;

function useProposal(proposalId) {
  const args = proposalId ? { proposalId } : skipToken;
  const { currentData } = endpointsApi.endpoints.getFillProposal.useQueryState(args);
  const isRunning = !currentData || currentData.status === 'running';
  return useGetFillProposalQuery(args, { pollingInterval: isRunning ? POLLING_INTERVAL_MS : 0 });
}

export function useFillOpenShifts({ rangeStart, rangeEnd }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const showToast = useToast();
  const [createProposal, creation] = useCreateFillProposalMutation();
  const [acceptFillProposal] = useAcceptFillProposalMutation();
  const [discardFillProposal] = useDiscardFillProposalMutation();
  const proposalId = creation.isSuccess ? creation.data.id : null;
  const { currentData: proposal, error } = useProposal(proposalId);

  const startProposal = useCallback(() => {
    createProposal({ body: { range_start: rangeStart, range_end: rangeEnd } });
  }, [createProposal, rangeStart, rangeEnd]);
  useEffect(startProposal, [startProposal]);

  async function acceptProposal() {
    const result = await acceptFillProposal({ proposalId }).unwrap();
    const { filledEntries, changedCount } = summarizeProposal(result);
    showToast(t('staffing.fill.accepted', { count: filledEntries.length }));
    // The screen stays open to show the shifts that failed the second check.
    if (changedCount === 0) navigation.goBack();
  }

  async function discardProposal() {
    if (await runAction(() => discardFillProposal({ proposalId }).unwrap())) navigation.goBack();
  }

  const isSolved = proposal && proposal.status !== 'running';
  return {
    proposal,
    error: creation.error ?? (isSolved ? undefined : error),
    startProposal,
    acceptProposal: () => runAction(acceptProposal),
    discardProposal,
    closeScreen: () => navigation.goBack(),
  };
}
