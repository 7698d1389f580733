import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListItem, Sheet } from '../../components';
import { listSiteRoutes } from '../../lib/duty';
import { findById } from '../../lib/fieldRecords';
import { HandoverNotesItem, SiteInstructionsItem } from '../instructions/BriefingItems';
import { RouteItem } from '../tours/RouteItem';

function RouteSheet({ route, checkpoints, onClose }) {
  return (
    <Sheet title={route.name} onClose={onClose}>
      <ListCard>
        {route.checkpoint_ids.map((checkpointId, index) => {
          const checkpoint = findById(checkpoints, checkpointId);
          return (
            <ListItem
              key={index}
              leading={<IconTile text={index + 1} tone="neutral" size="sm" isRound />}
              title={checkpoint.name}
              subtitle={checkpoint.instruction}
            />
          );
        })}
      </ListCard>
    </Sheet>
  );
}

/** The shift's site and route. On duty, it also leads to the site's other routes. */
export function SiteCard({ shift, site, duty }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isRouteOpen, setIsRouteOpen] = useState(false);
  const { snapshot } = duty;
  const route = findById(snapshot.routes, shift.route_id);
  const isSiteStored = Boolean(findById(snapshot.sites, shift.site_id));
  const hasOtherRoutes = listSiteRoutes(snapshot, shift.site_id).some((other) => other !== route);

  return (
    <>
      <ListCard>
        <ListItem
          icon="business-outline"
          title={shift.site_name ?? site.name}
          subtitle={shift.site_address ?? site.address}
        />
        {route && <RouteItem route={route} onPress={() => setIsRouteOpen(true)} />}
        {!route && shift.route_name && (
          <ListItem icon="git-commit-outline" tone="accent" title={shift.route_name} />
        )}
        {hasOtherRoutes && !duty.tour && duty.shift?.id === shift.id && (
          <ListItem
            icon="git-branch-outline"
            tone="accent"
            title={t('shifts.detail.chooseRoute')}
            onPress={() => navigation.navigate('Tour')}
          />
        )}
        {isSiteStored && <SiteInstructionsItem siteId={shift.site_id} />}
        {isSiteStored && <HandoverNotesItem siteId={shift.site_id} />}
      </ListCard>
      {isRouteOpen && route && (
        <RouteSheet
          route={route}
          checkpoints={snapshot.checkpoints}
          onClose={() => setIsRouteOpen(false)}
        />
      )}
    </>
  );
}
