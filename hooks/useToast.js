import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { toastShown } from '../store/toast';

export default function useToast() {
  const dispatch = useDispatch();
  return useCallback((text, tone = 'up') => void dispatch(toastShown(text, tone)), [dispatch]);
}
