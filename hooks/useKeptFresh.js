import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { api } from '../store/api';
import { linkOf } from '../store/baseQuery';
import { boardReceived, repricers, topicsChanged, updatesMissed } from '../store/live';
import useLatestCallback from './useLatestCallback';

const RETRY_MS = 5000;
const isUpdate = isAnyOf(boardReceived, topicsChanged, updatesMissed);

/** While `wanted`, moves a query's answer with prices, and asks again when it is out of date. */
export default function useKeptFresh(query, wanted) {
  const dispatch = useDispatch();
  const store = useStore();
  const { endpointName, originalArgs, requestId, isFetching, error, fulfilledTimeStamp } = query;
  // The request that an update has overtaken. If it is still under way, it is repeated once it ends.
  const [outdated, setOutdated] = useState(null);

  const entryOf = (name, args) => api.endpoints[name].select(args)(store.getState());

  const reprice = useLatestCallback(() => {
    const { board } = store.getState().live;
    const answer = board && repricers[endpointName] && entryOf(endpointName, originalArgs).data;
    if (!answer) return;
    const repriced = repricers[endpointName](answer, board, originalArgs);
    if (repriced === answer) return;
    dispatch(api.util.updateQueryData(endpointName, originalArgs, () => repriced, false));
    dispatch(linkOf).keep?.({ endpointName, queryArgs: originalArgs }, repriced);
  });

  const onUpdate = useLatestCallback((action) => {
    if (!endpointName) return;
    if (boardReceived.match(action)) return reprice();
    const own = entryOf(endpointName, originalArgs).requestId;
    const isOwn = (other) => entryOf(other.endpointName, other.originalArgs).requestId === own;
    const concerned =
      updatesMissed.match(action) ||
      // A first request has no tags yet.
      !entryOf(endpointName, originalArgs).data ||
      api.util.selectInvalidatedBy(store.getState(), action.payload).some(isOwn);
    if (concerned) setOutdated(own);
  });

  const refetch = useLatestCallback(() => query.refetch());

  useEffect(() => {
    if (!wanted) return undefined;
    return dispatch(addListener({ matcher: isUpdate, effect: onUpdate }));
  }, [dispatch, onUpdate, wanted]);

  // An answer may have been overtaken by a tick on its way.
  useEffect(() => {
    if (wanted) reprice();
  }, [reprice, wanted, fulfilledTimeStamp]);

  useEffect(() => {
    if (!wanted || isFetching || !requestId) return undefined;
    if (outdated === requestId) return void refetch();
    if (!(error?.status >= 500 || error?.status === 429)) return undefined;
    const timer = setTimeout(refetch, RETRY_MS);
    return () => clearTimeout(timer);
  }, [refetch, wanted, isFetching, requestId, outdated, error]);
}
