import { useSelector } from 'react-redux';

// A screen can render once more while it is being signed out of.
const NOBODY = { displayName: '', points: 0 };

export default function useProfile() {
  return useSelector((state) => state.session.profile ?? NOBODY);
}
