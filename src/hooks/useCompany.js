import { useSelector } from 'react-redux';

/** The stored result of `GET /company`. It is null only outside the signed-in screens. */
export function useCompany() {
  return useSelector((state) => state.workingData.company);
}
