import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { linkOf } from '../store/baseQuery';
import { liveStopped, takeMessage } from '../store/live';
import { useGetProfileQuery } from '../store/profileApi';
import useAnswerFromLaunch from './useAnswerFromLaunch';
import useForeground from './useForeground';
import useKeptFresh from './useKeptFresh';
import useOffline from './useOffline';

/** Listens for prices and for word of the user's own changes, while the app is open. */
export default function useLiveUpdates() {
  const dispatch = useDispatch();
  const token = useSelector((state) => state.session.token);
  const offline = useOffline();
  const wanted = useForeground() && !offline && Boolean(token);

  // The header of every screen shows the profile's points.
  useKeptFresh(useGetProfileQuery(undefined, useAnswerFromLaunch()), wanted);

  useEffect(() => {
    if (!wanted) return undefined;
    const stop = dispatch(linkOf).listen((message) => dispatch(takeMessage(message)), token);
    return () => {
      stop();
      dispatch(liveStopped());
    };
  }, [dispatch, token, wanted]);
}
