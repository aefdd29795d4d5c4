import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectUnsent, sendLessonResult } from '../store/lessons';
import useOffline from './useOffline';

/** Tells the server of each finished lesson, at once or when the connection is back. */
export default function useUnsentLessons() {
  const dispatch = useDispatch();
  const offline = useOffline();
  const [next] = useSelector(selectUnsent);
  useEffect(() => {
    if (next && !offline) dispatch(sendLessonResult(next));
  }, [dispatch, next, offline]);
}
