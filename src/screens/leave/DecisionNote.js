import { useTranslation } from 'react-i18next';

import { Divider, Stack, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/text';

/** Who decided a request, when and why. Renders nothing for an undecided one. */
export function DecisionNote({ request }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  if (!request.decided_at) {
    return null;
  }
  return (
    <>
      <Divider />
      <Stack gap="xs">
        <Text variant="caption" color="muted">
          {joinDetails(
            t(`leave.decidedBy.${request.status}`, { name: request.decided_by_name }),
            formatRelativeDate(request.decided_at),
          )}
        </Text>
        {request.decision_reason ? <Text>{request.decision_reason}</Text> : null}
      </Stack>
    </>
  );
}
