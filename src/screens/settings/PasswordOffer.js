import { useDispatch, useSelector } from 'react-redux';

import { closePasswordOffer } from '../../store/passwordOfferSlice';

import { PasswordSheet } from './PasswordSheet';

/** A user who signs in by link has usually forgotten the password. */
export function PasswordOffer() {
  const dispatch = useDispatch();
  const isOpen = useSelector((state) => state.passwordOffer);
  return isOpen && <PasswordSheet isReset onClose={() => dispatch(closePasswordOffer())} />;
}
