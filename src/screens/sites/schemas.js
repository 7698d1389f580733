import { array, object } from 'yup';

import { hasAdjacentRepeat, MAX_ROUTE_LENGTH } from '../../lib/checkpointOrder';
import {
  optionalNumber,
  optionalText,
  requiredEmail,
  requiredNumber,
  requiredText,
} from '../../lib/validation';

export const MAX_LICENCE_TYPE_COUNT = 20;
const INTERVAL_LIMITS_MIN = { min: 5, max: 1440 };
const PIN_MESSAGE = 'sites.location.required';

export const locationSchema = object({
  lat: optionalNumber({ min: -90, max: 90, isInteger: false }).required(PIN_MESSAGE),
  lng: optionalNumber({ min: -180, max: 180, isInteger: false }).required(PIN_MESSAGE),
});

export const clientSchema = object({ name: requiredText(), contact_email: requiredEmail() });

export const siteSchema = locationSchema.shape({
  name: requiredText(),
  address: requiredText(),
  supervisor_ids: array(),
  welfare_interval_min: optionalNumber(INTERVAL_LIMITS_MIN),
  required_licence_types: array(),
});

export const checkpointSchema = locationSchema.shape({
  name: requiredText(),
  instruction: optionalText(),
});

export const routeSchema = object({
  name: requiredText(),
  checkpoint_ids: array()
    .min(1, 'sites.route.checkpointsRequired')
    .max(MAX_ROUTE_LENGTH, { key: 'sites.route.tooLong', values: { max: MAX_ROUTE_LENGTH } })
    .test('adjacentRepeat', 'sites.route.adjacentRepeat', (ids) => !hasAdjacentRepeat(ids)),
  max_gap_min: requiredNumber({ min: 1, max: 240 }),
  tour_interval_min: optionalNumber(INTERVAL_LIMITS_MIN),
});
