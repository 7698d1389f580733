import { getPendingFiles } from '../outbox/items';

import { computeDistanceM } from './geo';

export const INCIDENT_TYPE = 'incident';
export const INCIDENT_DRAFT_KEY = 'incident';
export const MAX_PHOTO_COUNT = 6;
export const SEVERITIES = [1, 2, 3];
export const INCIDENT_STATUSES = ['open', 'in_review', 'closed'];
const MAX_NEARBY_DISTANCE_M = 50;

/**
 * @typedef {{ uri?: string, path?: string, thumbnailPath?: string }} Photo Either a file on the
 *   phone, or API paths.
 */

/** Whether the guard has entered anything that is worth keeping as a draft. */
export function hasDraftContent({ category, description, photoPaths }) {
  return Boolean(category || description.trim() || photoPaths.length > 0);
}

function getDelivery(item) {
  if (item.state !== 'applied') return item.state;
  return getPendingFiles(item).length > 0 ? 'uploading' : null;
}

/**
 * Returns a guard's incidents with those of the outbox first, the latest on top. One that has not
 * fully arrived has a `delivery` of `pending`, `uploading` or `rejected`.
 */
export function mergeOwnIncidents(storedIncidents, outboxItems, sites) {
  const storedById = new Map(storedIncidents.map((incident) => [incident.id, incident]));
  const queuedIncidents = outboxItems
    .filter((item) => item.type === INCIDENT_TYPE)
    .filter((item) => getDelivery(item) || !storedById.has(item.id))
    .map((item) => ({
      id: item.id,
      status: 'open',
      site_name: sites.find((site) => site.id === item.payload.site_id)?.name,
      ...item.payload,
      ...storedById.get(item.id),
      delivery: getDelivery(item),
      rejectionMessage: item.state === 'rejected' ? item.result.message : null,
      localPhotos: item.files.map(({ uri }) => ({ uri })),
    }))
    .reverse();
  const queuedIds = new Set(queuedIncidents.map(({ id }) => id));
  return [...queuedIncidents, ...storedIncidents.filter(({ id }) => !queuedIds.has(id))];
}

/** @returns {Photo[]} */
export function listIncidentPhotos({ localPhotos, photos, thumbnails }) {
  return localPhotos ?? photos.map((path, index) => ({ path, thumbnailPath: thumbnails[index] }));
}

/** Returns the checkpoint that is closest to `position`, if any is close. */
export function findNearbyCheckpoint(position, checkpoints) {
  const getDistanceM = (checkpoint) => computeDistanceM(position, checkpoint);
  return checkpoints
    .filter((checkpoint) => getDistanceM(checkpoint) <= MAX_NEARBY_DISTANCE_M)
    .sort((first, second) => getDistanceM(first) - getDistanceM(second))[0];
}
