import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListItem, Section } from '../../../components';
import { getShiftPhase } from '../../../lib/duty';
import { findShiftRequest } from '../../../lib/staffing';

import { KIND_APPEARANCE } from './appearance';
import { RequestCard } from './RequestCard';
import { RequestSheet } from './RequestSheet';
import { SwapSheet } from './SwapSheet';
import { useUndecidedRequests } from './useUndecidedRequests';

function listAvailableKinds(request) {
  if (!request) return ['offer', 'swap', 'call_off'];
  return request.kind === 'call_off' ? [] : ['call_off'];
}

export function ShiftOfferActions({ shift, duty, currentTime }) {
  const { t } = useTranslation();
  const request = findShiftRequest(useUndecidedRequests().items, shift.id);
  const [openKind, setOpenKind] = useState(null);
  const closeSheet = () => setOpenKind(null);
  const kinds = listAvailableKinds(request);
  if (!['upcoming', 'checkInOpen'].includes(getShiftPhase(duty, shift, currentTime))) return null;

  return (
    <Section title={t('staffing.change.title')}>
      {request && <RequestCard request={request} />}
      {kinds.length > 0 && (
        <ListCard>
          {kinds.map((kind) => (
            <ListItem
              key={kind}
              {...KIND_APPEARANCE[kind]}
              title={t(`staffing.change.${kind}.title`)}
              subtitle={t(`staffing.change.${kind}.summary`)}
              onPress={() => setOpenKind(kind)}
            />
          ))}
        </ListCard>
      )}
      {openKind === 'swap' && <SwapSheet shift={shift} onClose={closeSheet} />}
      {openKind && openKind !== 'swap' && (
        <RequestSheet kind={openKind} shift={shift} onClose={closeSheet} />
      )}
    </Section>
  );
}
