import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { setPreference } from '../store/preferences';

/** [value, set] for a choice kept on this device, for this user. */
export default function usePreference(name) {
  const dispatch = useDispatch();
  const value = useSelector((state) => state.preferences[name]);
  const set = useCallback((next) => dispatch(setPreference(name, next)), [dispatch, name]);
  return [value, set];
}
