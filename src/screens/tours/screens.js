import { TourScreen } from './TourScreen';

export const toursScreens = {
  Tour: { component: TourScreen, roles: ['guard'] },
};
